import {retryMailJob} from '../mail/retryMailJob.ts';
import type {JobDefinition} from './defineJob.ts';

export const jobDefinitions: JobDefinition[] = [retryMailJob];
