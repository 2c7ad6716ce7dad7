export {selectServerUrl} from './lastSessionSlice';
export type {AccessEndReason, Tokens} from '../../services/authClient';
export {acknowledgeAccessEnd, setServerUrl, signIn, signOut} from './sessionActions';
export {selectAccessEndReason, selectSessionStatus, type SessionStatus} from './sessionSlice';
