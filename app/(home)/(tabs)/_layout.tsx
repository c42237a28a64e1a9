import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { HomeShell } from '@/components/home/HomeShell';
import { TabBar } from '@/components/home/TabBar';
import { colors } from '@/config/theme';

const SCREEN_OPTIONS = { headerShown: false, sceneStyle: { backgroundColor: colors.background } };

export default function TabsLayout(): ReactElement {
  return (
    <HomeShell>
      <Tabs screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />} />
    </HomeShell>
  );
}
