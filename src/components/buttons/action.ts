import type {IconName} from '../Icon';

/** A button that another component renders in its own style. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => unknown;
}
