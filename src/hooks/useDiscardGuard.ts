import { useRef, useState } from 'react';
import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';

interface DiscardGuard {
  /** The dialog's callbacks while the user is being asked, otherwise null. */
  prompt: { onKeepEditing: () => void; onDiscard: () => void } | null;
  /** Lets the next navigation through. Call it after saving. */
  allowRemoval(): void;
}

/** Blocks Android's back button, the iOS swipe and the Back button while there are unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isRemovalAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isRemovalAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function discardChanges(action: NavigationAction): void {
    // On a double tap, a second dispatch would close the screen below too.
    if (!isRemovalAllowed.current) {
      isRemovalAllowed.current = true;
      navigation.dispatch(action);
    }
  }

  return {
    prompt: blockedAction && {
      onKeepEditing: () => setBlockedAction(null),
      onDiscard: () => discardChanges(blockedAction),
    },
    allowRemoval() {
      isRemovalAllowed.current = true;
    },
  };
}
