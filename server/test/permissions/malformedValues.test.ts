import fc from 'fast-check';
import {expect, it} from 'vitest';
import {createTestBusiness, createTestUser, setUpTestServer} from '../support/index.ts';
import {
  BOUNDARY_VALUES,
  malformedValueArbitrary,
  serializeMalformedBody,
} from './malformedValues.ts';
import type {PermissionRow} from './permissionRow.ts';
import {titledRows} from './permissionRows.ts';
import {listFieldPaths, replaceField} from './requestFields.ts';
import {getOutcome, sendOperationRequest, buildOperationRequest} from './sendRowRequest.ts';

const SEED = 20_270_109;
const RANDOM_RUNS_PER_FIELD = 6;
const TEST_TIMEOUT_MS = 300_000;

const server = await setUpTestServer();

async function arrangeValidRequest(row: PermissionRow) {
  const business = await createTestBusiness(server);
  // Joining a business and deleting an account are refused to its only Admin.
  const caller =
    row.allowed === 'users' && row.exceptions?.admin
      ? await createTestUser(server)
      : business.admin;
  return {
    api: caller.api,
    request: buildOperationRequest(row.subject, await row.arrange({server, business, caller})),
  };
}

// The permission table has a valid request for every route and change type. Corrupting one field
// at a time lets the other fields carry the request past validation.
const firstRows = titledRows.filter(
  ([, row], index) => titledRows.findIndex(([, {subject}]) => subject === row.subject) === index,
);

it.concurrent.each(firstRows)(
  '%s: no malformed value causes a server error',
  {timeout: TEST_TIMEOUT_MS},
  async (_title, row) => {
    let valid = await arrangeValidRequest(row);
    const fieldPaths = listFieldPaths(row.subject, valid.request);
    const paths = fieldPaths.length > 0 ? fieldPaths : ['query.unknown'];
    const examples = paths.flatMap(path =>
      BOUNDARY_VALUES.map((value): [string, unknown] => [path, value]),
    );

    const property = fc.asyncProperty(
      fc.constantFrom(...paths),
      malformedValueArbitrary,
      async (path, value) => {
        const request = replaceField(valid.request, path, value);
        const isJsonChanged = path.startsWith('body') && !request.file;
        const body = isJsonChanged ? serializeMalformedBody(request.body) : request.body;

        const response = await sendOperationRequest(valid.api, {...request, body});

        expect(response.status).toBeLessThan(500);
        expect(response.body.results?.[0]?.status).not.toBe('deferred');
        // An accepted write uses up its ids, version or token.
        if (isJsonChanged && getOutcome(response) === 'allowed') {
          valid = await arrangeValidRequest(row);
        }
      },
    );

    await fc.assert(property, {
      seed: SEED,
      examples,
      numRuns: examples.length + paths.length * RANDOM_RUNS_PER_FIELD,
      endOnFailure: true,
    });
  },
);
