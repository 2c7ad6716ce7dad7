import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useRef, useState, type ReactElement} from 'react';
import {ConfirmSheet} from '../sheets/ConfirmSheet';

interface DiscardGuard {
  /** Render it anywhere in the screen. */
  discardSheet: ReactElement;
  /** Call it after a successful save, before navigating away. */
  allowLeaving: () => void;
}

/** Asks before any navigation removes a screen while `hasUnsavedEdits` is true. */
export function useDiscardGuard(hasUnsavedEdits: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedEdits, ({data: {action}}) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  const discardEdits = () => {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  };

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
    discardSheet: (
      <ConfirmSheet
        isOpen={blockedAction !== null}
        title="Discard your changes?"
        message="What you entered here hasn't been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={discardEdits}
        onClose={() => setBlockedAction(null)}
      />
    ),
  };
}
