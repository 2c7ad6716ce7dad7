import type {ImportDraft, ImportDraftState} from '../useImportDraft';

export interface StepProps {
  draft: ImportDraft;
  isLoading: boolean;
  onChangeOptions: ImportDraftState['changeOptions'];
  onBack: () => void;
  onContinue: () => unknown;
}
