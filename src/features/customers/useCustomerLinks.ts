import {Platform} from 'react-native';
import {useToast} from '../../components';
import {usePlatform} from '../../platform';

interface CustomerLinks {
  callCustomer: (phone: string) => Promise<void>;
  openDirections: (address: string) => Promise<void>;
}

function buildDirectionsUrl(address: string): string {
  const query = encodeURIComponent(address.replace(/\s*\n\s*/g, ', '));
  return Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${query}` : `geo:0,0?q=${query}`;
}

/** Opens the phone's own dialler and maps app. */
export function useCustomerLinks(): CustomerLinks {
  const {links} = usePlatform();
  const showToast = useToast();

  const openUrl = async (url: string, failureMessage: string) => {
    if (!(await links.openUrl(url))) {
      showToast(failureMessage, {tone: 'warning'});
    }
  };

  return {
    callCustomer: phone =>
      openUrl(`tel:${phone.replace(/[^\d+]/g, '')}`, "This device can't make calls"),
    openDirections: address => openUrl(buildDirectionsUrl(address), 'This device has no maps app'),
  };
}
