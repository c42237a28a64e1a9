import { router, useNavigation, type Href } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

export interface FormExit {
  /** Leaves without asking, as after a save: back, or to `destination` in place of the form. */
  leave: (destination?: Href) => void;
  isConfirming: boolean;
  cancel: () => void;
  discard: () => void;
}

/** Returns to the previous screen, or to Home when a link opened this one. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** True for the back gesture and Android's back button. */
export function isBackAction(action: NavigationAction): boolean {
  return action.type === 'GO_BACK' || action.type === 'POP';
}

/** Asks before the header button, a swipe or Android's back button discards unsaved edits. */
export function useFormExit(isDirty: boolean): FormExit {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);
  const blockedActionRef = useRef<NavigationAction | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    blockedActionRef.current = data.action;
    setIsConfirming(true);
  });

  return {
    isConfirming,
    leave(destination) {
      isLeavingRef.current = true;
      if (destination) router.replace(destination);
      else goBack();
    },
    cancel: () => setIsConfirming(false),
    discard() {
      if (blockedActionRef.current) navigation.dispatch(blockedActionRef.current);
    },
  };
}
