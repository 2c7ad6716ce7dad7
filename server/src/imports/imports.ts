import {sql} from 'kysely';
import type {ServerContext} from '../context.ts';
import type {Database} from '../database/database.ts';
import {DomainError, sumBy} from '../domain/index.ts';
import {importJob} from './importJob.ts';
import {listFields} from './parsing/columnAliases.ts';
import {processChunk, type ImportSettings} from './processChunk.ts';
import {buildReport} from './report.ts';
import {createProblemError, type ChunkedFile} from './runParser.ts';
import type {ImportJob, ImportPreview, ImportRow} from './schemas.ts';

export async function previewImport(
  database: Database,
  settings: ImportSettings,
  file: ChunkedFile,
): Promise<ImportPreview> {
  const {column_mapping, ...description} = file.description;
  const rows: ImportRow[] = [];
  for (const chunk of file.chunks) {
    rows.push(...(await processChunk({settings, database}, chunk)));
  }
  const fields = listFields(settings.kind).map(field => ({
    field,
    header: column_mapping[field] ?? null,
  }));
  return {...description, fields, report: buildReport(rows)};
}

export async function startImport(
  {database, jobs}: ServerContext,
  settings: ImportSettings,
  file: ChunkedFile,
): Promise<ImportJob> {
  if (file.description.problem) {
    throw createProblemError(file.description.problem);
  }
  const {business_id} = settings;
  const {id} = await database
    .insertInto('imports')
    .values({business_id, total_count: file.itemCount})
    .returning('id')
    .executeTakeFirstOrThrow();
  for (const [chunk_index, items] of file.chunks.entries()) {
    await database
      .insertInto('import_chunks')
      .values({business_id, import_id: id, chunk_index, items})
      .execute();
  }
  await jobs.enqueue(importJob, {import_id: id, chunk_count: file.chunks.length, settings});
  return {id, status: 'running', total_count: file.itemCount, processed_count: 0, report: null};
}

export async function readImport(
  database: Database,
  businessId: string,
  id: string,
): Promise<ImportJob> {
  const job = await database
    .selectFrom('imports')
    .select(['id', 'status', 'total_count'])
    .where('business_id', '=', businessId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new DomainError('not_found', `Import ${id} does not exist`));
  const hasEnded = job.status !== 'running';
  const chunks = await database
    .selectFrom('import_chunks')
    .select('processed_count')
    .$if(hasEnded, query => query.select(sql<ImportRow[] | null>`report_rows`.as('rows')))
    .where('import_id', '=', id)
    .orderBy('chunk_index')
    .execute();
  return {
    ...job,
    processed_count: sumBy(chunks, chunk => chunk.processed_count),
    report: hasEnded ? buildReport(chunks.flatMap(chunk => chunk.rows ?? [])) : null,
  };
}
