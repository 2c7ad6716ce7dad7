import {pruneCredentialsJob} from '../auth/pruneCredentialsJob.ts';
import {deleteBusinessesJob} from '../business/deleteBusinessesJob.ts';
import {deliveryMaintenanceJob} from '../channels/deliveryMaintenanceJob.ts';
import {refreshCustomersJob} from '../customers/refreshCustomersJob.ts';
import {deleteOldImportsJob} from '../imports/deleteOldImportsJob.ts';
import {importJob} from '../imports/importJob.ts';
import {retryMailJob} from '../mail/retryMailJob.ts';
import {deleteUnusedPhotosJob} from '../photos/deleteUnusedPhotosJob.ts';
import type {JobDefinition} from './defineJob.ts';

export const jobDefinitions: JobDefinition[] = [
  importJob,
  deleteOldImportsJob,
  deliveryMaintenanceJob,
  pruneCredentialsJob,
  deleteBusinessesJob,
  retryMailJob,
  refreshCustomersJob,
  deleteUnusedPhotosJob,
];
