import {fork} from 'node:child_process';
import {extname} from 'node:path';
import pLimit from 'p-limit';
import {DomainError} from '../domain/index.ts';
import type {FileDescription, ParseOptions} from './parsing/parseImportFile.ts';

export interface ParserRequest {
  bytes: Uint8Array;
  options: ParseOptions;
}

export interface ChunkedFile {
  description: FileDescription;
  itemCount: number;
  /** JSON arrays of items. They stay text so that the server decodes one chunk at a time. */
  chunks: string[];
}

export type ParserResponse = {file: ChunkedFile} | {errorMessage: string};

// This module's own extension: .js in a build, .ts when run from source.
const PARSER_URL = new URL(`./parserProcess${extname(import.meta.url)}`, import.meta.url);
// Below the app's upload timeout, so that the user reads the reason.
const PARSER_TIMEOUT_MS = 60_000;
const PARSER_HEAP_MB = 1024;
const limitConcurrency = pLimit(2);

function requestParse(request: ParserRequest): Promise<ParserResponse> {
  return new Promise((resolve, reject) => {
    const child = fork(PARSER_URL, {
      execArgv: [...process.execArgv, `--max-old-space-size=${PARSER_HEAP_MB}`],
      serialization: 'advanced',
      timeout: PARSER_TIMEOUT_MS,
      killSignal: 'SIGKILL',
    });
    child.once('message', response => resolve(response as ParserResponse));
    child.on('error', reject);
    // The timeout and the heap limit both end the process with a signal.
    child.once('close', (exitCode, signal) =>
      signal
        ? resolve({errorMessage: 'This file is too large to read. Split it into smaller files.'})
        : reject(new Error(`Parser process exited with code ${exitCode} and no response`)),
    );
    child.send(request);
  });
}

/** `details.problem` tells the app that the message is user text. */
export function createProblemError({
  code,
  message,
}: NonNullable<FileDescription['problem']>): DomainError {
  return new DomainError('validation_failed', message, {problem: code});
}

/** Parses in a child process, where a large file can neither block nor exhaust the server. */
export async function runParser(request: ParserRequest): Promise<ChunkedFile> {
  const response = await limitConcurrency(requestParse, request);
  if ('errorMessage' in response) {
    throw createProblemError({code: 'unreadable_file', message: response.errorMessage});
  }
  return response.file;
}
