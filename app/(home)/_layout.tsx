import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { HomeGate } from '@/components/home/HomeGate';
import { BackgroundTasks } from '@/components/layout/BackgroundTasks';
import { HomeSessionProvider } from '@/components/layout/HomeSessionProvider';
import { useStackOptions } from '@/components/layout/useStackOptions';

/** Puts the tabs under a screen that a link or a notification opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function HomeLayout(): ReactElement {
  return (
    <HomeSessionProvider>
      <HomeGate>
        <Stack screenOptions={useStackOptions()}>
          <Stack.Screen name="(tabs)" />
        </Stack>
        <BackgroundTasks />
      </HomeGate>
    </HomeSessionProvider>
  );
}
