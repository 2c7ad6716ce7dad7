import {writeFile} from 'node:fs/promises';
import {createOpenApiDocument} from '../src/http/openApi.ts';
import {componentSchemas, routes} from '../src/routes.ts';

const document = createOpenApiDocument(routes, componentSchemas);
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
