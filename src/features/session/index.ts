export type {AccessEndReason, Tokens} from '../../services/authClient';
export {acknowledgeAccessEnd, setServerUrl, signIn, signOut} from './sessionActions';
export {
  selectAccessEndReason,
  selectServerUrl,
  selectSessionStatus,
  type SessionStatus,
} from './sessionSlice';
