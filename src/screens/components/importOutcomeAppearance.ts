import type {IconName} from '../../components';
import type {ImportOutcome} from '../../services/generatedApi';
import type {Tone} from '../../theme';

export const OUTCOME_APPEARANCE: Record<
  ImportOutcome,
  {label: string; icon: IconName; tone: Tone}
> = {
  created: {label: 'New', icon: 'plus', tone: 'success'},
  updated: {label: 'Changed', icon: 'pencil-outline', tone: 'info'},
  waiting: {label: 'To match', icon: 'link-variant', tone: 'warning'},
  unchanged: {label: 'Same', icon: 'equal', tone: 'neutral'},
  skipped: {label: 'Skipped', icon: 'minus-circle-outline', tone: 'danger'},
};
