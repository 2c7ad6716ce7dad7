import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useGetAccountQuery} from '../../features/account/accountApi';
import {selectPendingLink} from '../../features/account/pendingLinkSlice';
import {selectSessionStatus} from '../../features/session';
import {useAppSelector} from '../../store';

/** Opens the screen for a pending link or a revoked password, above whichever screen is showing. */
export function AccountRedirects(): null {
  const navigation = useNavigation();
  const status = useAppSelector(selectSessionStatus);
  const pendingLink = useAppSelector(selectPendingLink);
  const canChangePassword = status === 'active' || status === 'no_business';
  const {currentData: account} = useGetAccountQuery(undefined, {skip: !canChangePassword});
  const needsNewPassword = canChangePassword && account?.user.needs_new_password;

  // A new session status replaces the whole stack, so both effects run again for it.
  useEffect(() => {
    if (pendingLink) {
      navigation.navigate('AccountLink', {link: pendingLink}, {pop: true});
    }
  }, [navigation, pendingLink, status]);

  useEffect(() => {
    if (needsNewPassword) {
      navigation.navigate('ChangePassword');
    }
  }, [navigation, needsNewPassword, status]);

  return null;
}
