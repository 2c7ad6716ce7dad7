import type {AppThunk} from '../../store';
import {signIn, type Tokens} from '../session';
import {linkClosed} from './pendingLinkSlice';

/** Opens the business that a request creates or joins. */
export function enterBusiness(tokensRequest: Promise<Tokens>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {auth}) => {
    const tokens = await tokensRequest.catch(error => {
      // If only a response was lost, the membership exists, and refreshed tokens open it.
      auth.refreshTokens().catch(() => undefined);
      throw error;
    });
    dispatch(linkClosed());
    await dispatch(signIn(tokens));
  };
}
