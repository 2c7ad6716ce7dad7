// The entry point of the child process that runParser starts. It parses one file and exits.
import {once} from 'node:events';
import {splitIntoChunks} from '../channels/intake/chunks.ts';
import {ImportFileError} from './parsing/errors.ts';
import {parseImportFile} from './parsing/parseImportFile.ts';
import type {ParserRequest, ParserResponse} from './runParser.ts';

async function handleRequest({bytes, options}: ParserRequest): Promise<ParserResponse> {
  try {
    const {items, ...description} = await parseImportFile(bytes, options);
    const chunks = splitIntoChunks(items, ({value}) =>
      value && 'content' in value ? 1 + value.content.lines.length : 1,
    );
    return {
      file: {
        description,
        itemCount: items.length,
        chunks: chunks.map(chunk => JSON.stringify(chunk)),
      },
    };
  } catch (error) {
    if (error instanceof ImportFileError) {
      return {errorMessage: error.message};
    }
    throw error;
  }
}

const [request] = (await once(process, 'message')) as [ParserRequest];
process.send?.(await handleRequest(request), () => process.disconnect());
