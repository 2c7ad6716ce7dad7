import type {IconName} from '../../components';
import type {Role} from '../../domain';
import type {Tone} from '../../theme';

export const ROLE_DETAILS: Record<Role, {description: string; icon: IconName; tone: Tone}> = {
  admin: {
    description: 'Everything, including the team and business settings',
    icon: 'shield-crown-outline',
    tone: 'primary',
  },
  manager: {
    description: 'Runs orders, products, stock, dispatch and reports',
    icon: 'briefcase-outline',
    tone: 'purple',
  },
  sales: {
    description: 'Takes orders and payments, and checks stock',
    icon: 'cash-register',
    tone: 'info',
  },
  warehouse: {
    description: 'Packs orders, prints labels, and adjusts and counts stock',
    icon: 'package-variant',
    tone: 'teal',
  },
  driver: {
    description: 'Sees and delivers assigned orders only',
    icon: 'truck-outline',
    tone: 'orange',
  },
};
