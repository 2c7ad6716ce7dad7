import {sumBy} from '../../src/domain';
import type {MemberSession} from '../api/accounts';
import type {PlannedChange} from '../api/changes';
import type {DemoTeam} from './demoAccounts';
import {listDemoAuditChanges} from './demoAudit';
import {listDemoOrderChanges} from './demoOrders';
import {addDemoPhoto} from './demoPhotos';
import {buildDemoProducts, type DemoProduct} from './demoProducts';
import {getPastTime, listScheduledOrders} from './demoSchedule';

const HISTORY_DAYS = 14;
const AUDIT_TIME_MINUTES = 40;
const CLOSING_TIME_MINUTES = 9 * 60;

/** Raises the opening stock by the units sold, so that the listed stock is what remains. */
function addSoldUnits(product: DemoProduct, soldOrderChanges: PlannedChange[]): DemoProduct {
  const soldLines = soldOrderChanges
    .flatMap(({payload}) => (payload.type === 'order.create' ? payload.lines : []))
    .filter(line => line.product_id === product.product_id);
  return {...product, stock: product.stock + sumBy(soldLines, line => line.qty)};
}

/** Hands in the cash that `driver` took up to yesterday's closing time. */
function buildCashHandIn(
  manager: MemberSession,
  driver: MemberSession,
  orderChanges: PlannedChange[],
): PlannedChange {
  const closingTime = getPastTime(1, CLOSING_TIME_MINUTES);
  const cashCents = sumBy(
    orderChanges.filter(({member, at}) => member === driver && at && at < closingTime),
    ({payload}) => (payload.type === 'payment.record' ? payload.amount_cents : 0),
  );
  return {
    member: manager,
    at: closingTime,
    payload: {
      type: 'cash.hand_in',
      driver_member_id: driver.memberId,
      expected_cents: cashCents,
      received_cents: cashCents,
    },
  };
}

/** Merges the lists so that one member's changes share a request. Each list keeps its order. */
function mergeByMember(changeLists: PlannedChange[][]): PlannedChange[] {
  const entries = changeLists.flatMap(changes => {
    let phase = 0;
    return changes.map((change, index) => {
      phase += change.member === changes[index - 1]?.member ? 0 : 1;
      return {change, phase, memberId: change.member.memberId};
    });
  });
  return entries
    .sort((left, right) => left.phase - right.phase || left.memberId.localeCompare(right.memberId))
    .map(({change}) => change);
}

export async function listDemoChanges(team: DemoTeam): Promise<PlannedChange[]> {
  const products = await Promise.all(
    buildDemoProducts().map(product => addDemoPhoto(team.manager.api, product)),
  );
  const changesByOrder: PlannedChange[][] = [];
  const soldOrderChanges: PlannedChange[] = [];
  for (const [index, order] of listScheduledOrders().entries()) {
    const changes = await listDemoOrderChanges(team, products, order, index);
    changesByOrder.push(changes);
    if (order.status !== 'new' && order.status !== 'cancelled') {
      soldOrderChanges.push(...changes);
    }
  }
  const orderChanges = mergeByMember(changesByOrder);

  const productChanges = products.map(product => ({
    member: team.manager,
    payload: addSoldUnits(product, soldOrderChanges),
    at: getPastTime(HISTORY_DAYS),
  }));
  const auditChanges = listDemoAuditChanges(
    team.warehouse,
    productChanges.map(change => change.payload),
    getPastTime(HISTORY_DAYS, AUDIT_TIME_MINUTES),
  );
  const cashHandIns = [team.driver, team.secondDriver].map(driver =>
    buildCashHandIn(team.manager, driver, orderChanges),
  );
  return [...productChanges, ...auditChanges, ...orderChanges, ...cashHandIns];
}
