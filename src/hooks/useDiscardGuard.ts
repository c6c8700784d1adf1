import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export interface DiscardGuard {
  isAsking: boolean;
  discardInput(): void;
  keepInput(): void;
  /** Call it after a successful save, before leaving the screen. */
  allowLeaving(): void;
}

/** Intercepts every way of leaving the screen while `hasInput`. Render `<DiscardSheet guard={…} />` with it. */
export function useDiscardGuard(hasInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  // A ref, because the form navigates before its next render.
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasInput, ({ data: { action } }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(action);
    }
  });

  return {
    isAsking: blockedAction !== null,
    discardInput() {
      setBlockedAction(null);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    keepInput: () => setBlockedAction(null),
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}
