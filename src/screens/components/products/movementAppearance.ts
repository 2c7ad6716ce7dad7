import type {IconName} from '../../../components';
import type {MovementReason} from '../../../domain';
import type {Tone} from '../../../theme';

export const MOVEMENT_APPEARANCE: Record<
  MovementReason,
  {label: string; icon: IconName; tone: Tone}
> = {
  sale: {label: 'Sale', icon: 'receipt-text-outline', tone: 'primary'},
  cancel_return: {label: 'Back in stock', icon: 'arrow-u-left-top', tone: 'teal'},
  received: {label: 'Received', icon: 'package-variant-closed-plus', tone: 'success'},
  damaged: {label: 'Damaged', icon: 'glass-fragile', tone: 'danger'},
  correction: {label: 'Correction', icon: 'pencil-outline', tone: 'warning'},
  audit: {label: 'Stock audit', icon: 'clipboard-check-outline', tone: 'purple'},
};
