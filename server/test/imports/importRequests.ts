import type supertest from 'supertest';
import {vi} from 'vitest';
import type {ImportKind} from '../../src/imports/parsing/columnAliases.ts';
import type {ImportJob, ImportReport} from '../../src/imports/schemas.ts';
import type {TestBusiness} from '../support/index.ts';

type FormFields = Record<string, string | boolean>;

export function uploadFile(
  {manager}: TestBusiness,
  kind: ImportKind,
  content: string | Uint8Array,
  fields: FormFields = {},
): supertest.Test {
  return manager.api
    .post(`/imports/${kind}`)
    .field(fields)
    .attach('file', Buffer.from(content), 'file.csv');
}

/** Imports the file and returns the report of the completed job. */
export async function importFile(
  ...uploadArguments: Parameters<typeof uploadFile>
): Promise<ImportReport> {
  const [{manager}] = uploadArguments;
  const {id} = (await uploadFile(...uploadArguments).expect(202)).body as ImportJob;
  return vi.waitUntil(
    async () => {
      const job = (await manager.api.get(`/imports/${id}`).expect(200)).body as ImportJob;
      if (job.status === 'failed') {
        throw new Error(`Import ${id} failed`);
      }
      return job.report;
    },
    {timeout: 20_000},
  );
}
