import {useEffect, type ComponentType, type ReactElement} from 'react';
import type {AccountLink} from '../../features/account/accountLink';
import {linkClosed} from '../../features/account/pendingLinkSlice';
import {selectIsSignedIn} from '../../features/account/selectIsSignedIn';
import {selectServerUrl} from '../../features/session';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch, useAppSelector} from '../../store';
import {ChangeServerPrompt} from './links/ChangeServerPrompt';
import {ConfirmEmailLink} from './links/ConfirmEmailLink';
import {InviteLink} from './links/InviteLink';
import type {LinkViewProps} from './links/linkViewProps';
import {MagicLink} from './links/MagicLink';
import {ResetPasswordLink} from './links/ResetPasswordLink';
import {SignOutPrompt} from './links/SignOutPrompt';

const VIEWS_BY_PURPOSE = {
  magic: MagicLink,
  reset: ResetPasswordLink,
  confirm: ConfirmEmailLink,
  invite: InviteLink,
};

function chooseView(
  link: AccountLink,
  serverUrl: string,
  isSignedIn: boolean,
): ComponentType<LinkViewProps> {
  const isOtherServer = link.serverUrl !== serverUrl;
  const opensSession = link.purpose === 'magic' || link.purpose === 'reset';
  if (isSignedIn && (isOtherServer || opensSession)) {
    return SignOutPrompt;
  }
  return isOtherServer ? ChangeServerPrompt : VIEWS_BY_PURPOSE[link.purpose];
}

export function AccountLinkScreen({navigation, route}: ScreenProps<'AccountLink'>): ReactElement {
  const {link} = route.params;
  const dispatch = useAppDispatch();
  const LinkView = chooseView(
    link,
    useAppSelector(selectServerUrl),
    useAppSelector(selectIsSignedIn),
  );

  // Going back emits this event. A new session status does not, so the link stays pending then.
  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(linkClosed())),
    [dispatch, navigation],
  );

  return <LinkView key={link.token} link={link} onClose={navigation.goBack} />;
}
