import {describe, expect, it} from 'vitest';
import {TABLES_BY_CHANGE_TYPE} from '../../src/domain/index.ts';
import {routes} from '../../src/routes.ts';
import {readBusinessRows} from '../support/businessRows.ts';
import {
  createTestBusiness,
  createTestMember,
  setUpTestServer,
  type TestBusiness,
  type TestUser,
} from '../support/index.ts';
import {CALLER_NAMES, getExpectedOutcome, type CallerName} from './permissionRow.ts';
import {titledRows} from './permissionRows.ts';
import {
  getOutcome,
  getRoute,
  sendOperationRequest,
  buildOperationRequest,
  type OperationRequest,
} from './sendRowRequest.ts';

const server = await setUpTestServer();

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

async function createCaller(business: TestBusiness, callerName: CallerName): Promise<TestUser> {
  if (callerName === 'another business') {
    return (await createTestBusiness(server)).admin;
  }
  if (callerName === 'removed member') {
    const member = await createTestMember(server, business.id, 'admin');
    await business.admin.api.post(`/members/${member.memberId}/remove`).expect(200);
    return member;
  }
  return business[callerName === 'no token' ? 'admin' : callerName];
}

function listIds(value: unknown): string[] {
  return JSON.stringify(value ?? null).match(UUID_PATTERN) ?? [];
}

it('has a row for every route and change type', () => {
  const subjects = [
    ...routes.map(route => route.operationId),
    ...Object.keys(TABLES_BY_CHANGE_TYPE),
  ];

  const missingSubjects = subjects.filter(
    subject => !titledRows.some(([, row]) => row.subject === subject),
  );

  expect(missingSubjects, 'subjects without a row in test/permissions/rows').toEqual([]);
});

describe.concurrent.each(titledRows)('%s', (_title, row) => {
  // Arranging takes most of the time, so a case that changes nothing passes its fixture to the next.
  let unchangedFixture: {business: TestBusiness; request: OperationRequest} | undefined;
  const cases = CALLER_NAMES.map(
    callerName => [callerName, getExpectedOutcome(row, callerName)] as const,
  );

  it.each(cases)('%s: %s', {concurrent: false}, async (callerName, expectedOutcome) => {
    const fixture = unchangedFixture;
    unchangedFixture = undefined;
    const business = fixture?.business ?? (await createTestBusiness(server));
    const caller = await createCaller(business, callerName);
    const request =
      fixture?.request ??
      buildOperationRequest(row.subject, await row.arrange({server, business, caller}));
    const rowsBefore = await readBusinessRows(server, business.id);

    const response = await sendOperationRequest(
      callerName === 'no token' ? server.api : caller.api,
      request,
    );

    expect(getOutcome(response), response.text).toBe(expectedOutcome);
    const isOtherBusiness = callerName === 'another business' && row.allowed !== 'anyone';
    const mustChangeNothing =
      (expectedOutcome !== 'allowed' && !row.recordsRefusal) || isOtherBusiness;
    if (mustChangeNothing) {
      expect(await readBusinessRows(server, business.id)).toEqual(rowsBefore);
    }
    if (isOtherBusiness) {
      const secretIds = listIds(rowsBefore).filter(id => !listIds(request).includes(id));
      expect(listIds(response.text).filter(id => secretIds.includes(id))).toEqual([]);
    }
    const isRead = getRoute(request.operationId).method === 'get';
    if ((mustChangeNothing || isRead) && Array.isArray(row.allowed)) {
      unchangedFixture = {business, request};
    }
  });
});
