import {formatOrderNumber} from '../../domain';
import {formatNumber, STATUS_LABELS} from '../../formatting';
import type {Scan, ScanResult} from '../../scanning';
import {getErrorText} from '../../services/errorText';
import type {AppThunk, RootState} from '../../store';
import {queueChange, selectIsOnline} from '../../sync';
import {filterByStatus, selectOpenDeliveries} from '../dispatch/dispatchSelectors';
import {NOT_A_LABEL_RESULT, parseScannedLabel} from '../dispatch/parcelLabels';
import {selectOrderByLabel} from '../orders/orderLabels';
import {buildTransition} from '../orders/orderPayloads';

function describeRemainingParcels(state: RootState): string {
  const count = filterByStatus(selectOpenDeliveries(state), 'assigned').length;
  return count === 0 ? 'Everything is loaded' : `${formatNumber(count)} more to load`;
}

/** Picks up the driver's order with this label. `loadedOrderId` names one that was loaded before. */
export function loadScannedParcel(
  scan: Scan,
): AppThunk<Promise<ScanResult & {loadedOrderId?: string}>> {
  return async (dispatch, getState) => {
    const label = parseScannedLabel(scan);
    if (!label) {
      return NOT_A_LABEL_RESULT;
    }
    const order = selectOrderByLabel(getState(), label);
    if (!order) {
      const detail = selectIsOnline(getState())
        ? "It isn't assigned to you"
        : "You're offline, so a new assignment may be missing";
      return {status: 'error', title: 'Not your parcel', detail};
    }
    const number = formatOrderNumber(order);
    if (order.status === 'out_for_delivery') {
      const title = `${number} is already loaded`;
      return {status: 'success', title, detail: order.customer_name, loadedOrderId: order.id};
    }
    if (order.status !== 'assigned') {
      const detail = `It is marked ${STATUS_LABELS[order.status]}`;
      return {status: 'error', title: `Don't load ${number}`, detail};
    }
    try {
      await dispatch(queueChange(buildTransition(order.id, 'out_for_delivery')));
      return {
        status: 'success',
        title: `${number} picked up`,
        detail: describeRemainingParcels(getState()),
      };
    } catch (error) {
      return {status: 'error', title: `${number} not picked up`, detail: getErrorText(error)};
    }
  };
}
