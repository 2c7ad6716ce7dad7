import type {ReactElement} from 'react';
import {Banner} from '../../components';
import {selectServerUrl, selectSessionStatus} from '../../features/session';
import type {ScreenProps} from '../../navigation/routes';
import {useAppSelector} from '../../store';
import {AuthLayout} from './components/AuthLayout';
import {ChooseServerCard} from './components/ChooseServerCard';
import {ServerAddressRow} from './components/ServerAddressRow';
import {SignInForm} from './components/SignInForm';

export function SignInScreen({route}: ScreenProps<'SignIn'>): ReactElement {
  const hasServer = useAppSelector(selectServerUrl) !== '';
  const isExpired = useAppSelector(selectSessionStatus) === 'expired';
  const email = route.params?.email;
  return (
    <AuthLayout
      title="Packrun"
      subtitle="Every order, from shelf to doorstep"
      footnote={hasServer && <ServerAddressRow />}>
      {isExpired && (
        <Banner
          tone="warning"
          title="You were signed out"
          message="Sign in again to carry on. Any unsent work is still on this phone."
        />
      )}
      {hasServer ? <SignInForm key={email} initialEmail={email} /> : <ChooseServerCard />}
    </AuthLayout>
  );
}
