import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '@/config/theme';

export function useStackOptions(): NativeStackNavigationOptions {
  return {
    headerShown: false,
    contentStyle: { backgroundColor: colors.background },
    animation: useReducedMotion() ? 'none' : 'default',
  };
}
