// These requests bypass RTK Query. The socket can report the end of the membership before the
// response arrives, and the session then resets the API, which would abort a mutation.
import type {DeleteAccountApiArg, LeaveBusinessApiResponse} from '../../services/generatedApi';
import type {AppThunk} from '../../store';
import {signIn, signOut} from '../session';

export function leaveBusiness(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {sendRequest}) => {
    const tokens = await sendRequest<LeaveBusinessApiResponse>({
      url: '/business/leave',
      method: 'POST',
    });
    await dispatch(signIn(tokens));
  };
}

export function deleteAccount({body}: DeleteAccountApiArg): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {sendRequest}) => {
    await sendRequest({url: '/me/deletion', method: 'POST', body});
    await dispatch(signOut({shouldEraseUnsentWork: true}));
  };
}
