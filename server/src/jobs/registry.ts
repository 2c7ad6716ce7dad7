import {pruneCredentialsJob} from '../auth/pruneCredentialsJob.ts';
import {deleteBusinessesJob} from '../business/deleteBusinessesJob.ts';
import {retryMailJob} from '../mail/retryMailJob.ts';
import type {JobDefinition} from './defineJob.ts';

export const jobDefinitions: JobDefinition[] = [
  pruneCredentialsJob,
  deleteBusinessesJob,
  retryMailJob,
];
