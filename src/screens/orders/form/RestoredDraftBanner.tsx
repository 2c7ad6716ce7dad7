import {useState, type ReactElement} from 'react';
import {Banner, ConfirmSheet} from '../../../components';

export function RestoredDraftBanner({onDiscard}: {onDiscard: () => void}): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Banner
        icon="history"
        message="This is your unfinished order."
        action={{label: 'Start again', onPress: () => setIsSheetOpen(true)}}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title="Discard this draft?"
        message="Its customer and items will be cleared."
        confirmLabel="Discard draft"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onDiscard}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
