import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, it} from 'vitest';
import {
  createTestBusiness,
  pushChange,
  setUpTestServer,
  type TestBusiness,
  type TestUser,
} from '../support/index.ts';

const server = await setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await createTestBusiness(server);
});

function pushAuditStart(member: TestUser) {
  return pushChange(member, {type: 'audit.start', audit_id: randomUUID()});
}

function requestAppliedChanges({api}: TestUser, ids: string[]) {
  return api.get('/changes/applied').query({ids: ids.join(',')});
}

describe('GET /changes/applied', () => {
  it('returns the sync_version of each id that was applied', async () => {
    const {id, sync_version} = await pushAuditStart(business.warehouse);

    const {body} = await requestAppliedChanges(business.warehouse, [randomUUID(), id]);

    expect(body.changes).toEqual([{id, sync_version}]);
  });

  it('omits a rejected change', async () => {
    const {id} = await pushAuditStart(business.driver);

    const {body} = await requestAppliedChanges(business.driver, [id]);

    expect(body.changes).toEqual([]);
  });

  it("omits another member's change", async () => {
    const {id} = await pushAuditStart(business.warehouse);

    const {body} = await requestAppliedChanges(business.admin, [id]);

    expect(body.changes).toEqual([]);
  });

  it('returns 400 for an id that is not a UUID', async () => {
    const {status} = await requestAppliedChanges(business.admin, ['1043']);

    expect(status).toBe(400);
  });
});
