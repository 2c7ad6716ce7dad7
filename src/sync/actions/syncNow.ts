import type {ApiError} from '../../services/apiError';
import type {AppThunk} from '../../store';

/** Pushes and pulls at once. Resolves to the error that stopped it, or null. */
export function syncNow(): AppThunk<Promise<ApiError | null>> {
  return async (_dispatch, _getState, {sync}) => sync?.engine?.syncNow() ?? null;
}
