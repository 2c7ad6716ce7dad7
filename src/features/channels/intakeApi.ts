import {generatedApi, type OrdersToMatch} from '../../services/generatedApi';
import type {AppThunk} from '../../store';

/** The queries that are fetched again on the server's `intake:updated` event. */
const intakeApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getIntakeStatus: {providesTags: ['Intake']},
    getOrdersToMatch: {providesTags: ['Intake']},
    listChannelConnections: {providesTags: ['Intake']},
    dismissRejectedOrder: {invalidatesTags: ['Intake']},
  },
});

export const {
  useDismissRejectedOrderMutation,
  useGetIntakeStatusQuery,
  useGetOrdersToMatchQuery,
  useListChannelConnectionsQuery,
} = intakeApi;

/** Caches the list that every matching call returns. */
export function storeOrdersToMatch(list: OrdersToMatch): AppThunk {
  return dispatch => {
    dispatch(intakeApi.util.updateQueryData('getOrdersToMatch', undefined, () => list));
  };
}
