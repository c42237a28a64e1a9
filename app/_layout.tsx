import { Stack, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStackOptions } from '@/components/layout/useStackOptions';
import { ErrorState } from '@/components/ui/EmptyState';
import { ToastHost } from '@/components/ui/ToastHost';
import { useSessionState } from '@/hooks/useSessionManager';

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <View className="flex-1 bg-background">
      <ErrorState onRetry={() => void retry()} />
    </View>
  );
}

export default function RootLayout(): ReactElement {
  const { homeSession } = useSessionState();
  return (
    <>
      <Stack screenOptions={{ ...useStackOptions(), animation: 'fade' }}>
        <Stack.Protected guard={homeSession !== null}>
          <Stack.Screen name="(home)" />
        </Stack.Protected>
        <Stack.Protected guard={homeSession === null}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </>
  );
}
