import {useState, type ReactElement} from 'react';
import {Banner, Card} from '../../../components';
import {useGetAccountQuery} from '../../../features/account/accountApi';
import {useProfile} from '../../../features/account/useProfile';
import {ProfileSummary} from '../../components/account/ProfileSummary';
import {ConfirmEmailSheet} from './ConfirmEmailSheet';

export function ProfileCard(): ReactElement | null {
  const profile = useProfile();
  const {data: account} = useGetAccountQuery();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!profile) {
    return null;
  }
  return (
    <Card>
      <ProfileSummary name={profile.name} detail={profile.email} role={profile.role} />
      {account?.user.is_email_confirmed === false && (
        <Banner
          tone="warning"
          icon="email-alert-outline"
          message="Your e-mail isn't confirmed yet."
          action={{label: 'Confirm', onPress: () => setIsConfirming(true)}}
        />
      )}
      {isConfirming && (
        <ConfirmEmailSheet email={profile.email} onClose={() => setIsConfirming(false)} />
      )}
    </Card>
  );
}
