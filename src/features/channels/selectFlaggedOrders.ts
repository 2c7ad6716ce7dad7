import {compareNewestFirst, createListSelector, selectOrderTable} from '../../sync';

export const selectFlaggedOrders = createListSelector(selectOrderTable, {
  filter: order => order.alert !== null,
  compare: compareNewestFirst,
});
