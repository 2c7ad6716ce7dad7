import {useVerifyMagicLinkMutation, type MailCredential} from '../../services/generatedApi';
import {useAppDispatch, useAppSelector} from '../../store';
import {signIn} from '../session';
import {selectDeviceId} from './installationSlice';
import {linkClosed} from './pendingLinkSlice';

export function useMagicSignIn(): (credential: MailCredential) => Promise<void> {
  const dispatch = useAppDispatch();
  const deviceId = useAppSelector(selectDeviceId);
  const [verifyMagicLink] = useVerifyMagicLinkMutation();
  return async credential => {
    const tokens = await verifyMagicLink({body: {...credential, device_id: deviceId}}).unwrap();
    if ('token' in credential) {
      dispatch(linkClosed());
    }
    await dispatch(signIn(tokens));
  };
}
