import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useStackOptions } from '@/components/layout/useStackOptions';
import { useSessionState } from '@/hooks/useSessionManager';

export default function AuthLayout(): ReactElement {
  const { interruption } = useSessionState();
  const isExpired = interruption?.reason === 'expired';
  return (
    // The key restarts the stack at Welcome when the resident dismisses an expired session.
    <Stack key={String(isExpired)} screenOptions={useStackOptions()}>
      <Stack.Protected guard={!isExpired}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Screen name="sign-in" />
    </Stack>
  );
}
