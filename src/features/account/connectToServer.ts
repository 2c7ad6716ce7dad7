import type {AppThunk} from '../../store';
import {selectServerUrl, setServerUrl} from '../session';

/** Switches to `serverUrl` if a server answers there, and otherwise rejects and keeps the current one. */
export function connectToServer(serverUrl: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, {sendRequest}) => {
    const previousUrl = selectServerUrl(getState());
    dispatch(setServerUrl(serverUrl));
    try {
      await sendRequest({url: '/health'});
    } catch (error) {
      // The user may have connected to a third address while this request was timing out.
      if (selectServerUrl(getState()) === serverUrl) {
        dispatch(setServerUrl(previousUrl));
      }
      throw error;
    }
  };
}
