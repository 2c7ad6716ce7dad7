import type {ReactElement} from 'react';
import {useMagicSignIn} from '../../../features/account/useMagicSignIn';
import {LinkProgress} from './LinkProgress';
import type {LinkViewProps} from './linkViewProps';
import {useLinkRequest} from './useLinkRequest';

export function MagicLink({link, onClose}: LinkViewProps): ReactElement {
  const signInByMail = useMagicSignIn();
  const request = useLinkRequest(() => signInByMail({token: link.token}));
  return <LinkProgress title="Signing you in" {...request} onClose={onClose} />;
}
