import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const TAB_HEIGHT = 58;

export function useTabBarHeight(): number {
  return TAB_HEIGHT + useSafeAreaInsets().bottom;
}

/** How far the keyboard reaches above the tab bar, which stays behind it. */
export function useKeyboardOverlap(): SharedValue<number> {
  const tabBarHeight = useTabBarHeight();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  return useDerivedValue(() => Math.max(0, -keyboardOffset.get() - tabBarHeight));
}
