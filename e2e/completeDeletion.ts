import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';

const SCRIPT_PATH = path.join(__dirname, '../server/test/support/expediteDeletion.ts');

/** Ends the withdrawal period of a deletion request, and queues the server's deletion job. */
export async function completeDeletion(businessId: string): Promise<void> {
  await promisify(execFile)(process.execPath, ['--import', 'tsx', SCRIPT_PATH, businessId]);
}
