import {readdirSync} from 'node:fs';
import type {PermissionRow} from './permissionRow.ts';

const ROWS_DIRECTORY = new URL('rows/', import.meta.url);

const modules: {rows: PermissionRow[]}[] = await Promise.all(
  readdirSync(ROWS_DIRECTORY).map(fileName => import(new URL(fileName, ROWS_DIRECTORY).href)),
);

/** `[title, row]` for the `rows` of every file in rows/. */
export const titledRows = modules
  .flatMap(({rows}) => rows)
  .map(row => [[row.subject, row.variant].filter(Boolean).join(', '), row] as const);
