import type {AccountLink} from '../../../features/account/accountLink';

export interface LinkViewProps {
  link: AccountLink;
  onClose: () => void;
}
