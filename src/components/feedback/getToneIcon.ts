import type {Tone} from '../../theme';
import type {IconName} from '../Icon';

const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

export function getToneIcon(tone: Tone): IconName {
  return TONE_ICONS[tone] ?? 'information-outline';
}
