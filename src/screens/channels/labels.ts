import type {IconName} from '../../components';
import type {ChannelConnectionKind} from '../../services/generatedApi';
import type {Tone} from '../../theme';

interface KindAppearance {
  label: string;
  description: string;
  urlLabel: string;
  secretLabel: string;
  icon: IconName;
  tone: Tone;
  setupSteps: string[];
}

export const KIND_APPEARANCE: Record<ChannelConnectionKind, KindAppearance> = {
  woocommerce: {
    label: 'WooCommerce',
    description: 'Your WordPress shop. No plugin needed.',
    urlLabel: 'Delivery URL',
    secretLabel: 'Secret',
    icon: 'wordpress',
    tone: 'purple',
    setupSteps: [
      'In WordPress, open WooCommerce › Settings › Advanced › Webhooks.',
      'Add an Active webhook with this Delivery URL and Secret, and the topic “Order created”.',
      'Do the same for “Order updated”, “Order deleted” and “Order restored”.',
    ],
  },
  api: {
    label: 'API key',
    description: 'Any other web shop, form or script.',
    urlLabel: 'Address',
    secretLabel: 'Key',
    icon: 'key-outline',
    tone: 'teal',
    setupSteps: [
      'Pass the address and key to whoever looks after your website.',
      'They POST each order to the address as JSON, with the key as a Bearer token.',
    ],
  },
};
