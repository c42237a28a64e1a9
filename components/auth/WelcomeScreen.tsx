import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Backdrop } from '@/components/layout/Backdrop';
import { Logo } from '@/components/layout/Logo';
import { HeaderArea } from '@/components/layout/ScreenHeader';
import { useBottomPadding } from '@/components/layout/useBottomPadding';
import { HomeScene } from '@/components/scene/HomeScene';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { SAMPLE_FIXTURES, SAMPLE_FURNITURE } from '@/demo/sampleContents';
import { SAMPLE_ROOMS } from '@/demo/sampleRooms';
import { useAction } from '@/hooks/useAction';
import { useSessionManager, useSessionState } from '@/hooks/useSessionManager';

const GROUND_FLOOR_ROOMS = SAMPLE_ROOMS.filter((room) => room.floor === 0);
const SHORT_SCREEN_HEIGHT = 640;
const SCENE_INSETS = { top: 0, bottom: 0 };

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const { interruption } = useSessionState();
  const bottomPadding = useBottomPadding();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const startDemo = useAction(() => sessionManager.startDemo());
  return (
    <View className="flex-1">
      <Backdrop />
      <HeaderArea>
        <Logo />
      </HeaderArea>
      <ScrollView bounces={false} contentContainerClassName="grow">
        <View className="min-h-[150px] flex-1">
          <HomeScene
            rooms={GROUND_FLOOR_ROOMS}
            furniture={SAMPLE_FURNITURE}
            fixtures={SAMPLE_FIXTURES}
            insets={SCENE_INSETS}
            labels="none"
            accessibilityLabel={t('auth.welcome.sceneLabel')}
          />
        </View>
        <View
          className="w-full max-w-content gap-2.5 self-center px-page pt-3"
          style={{ paddingBottom: bottomPadding }}
        >
          {interruption?.reason === 'accountDeleted' && (
            <Notice message={t('auth.accountDeleted')} icon="checkmark-circle-outline" tone="success" />
          )}
          <Text role="heading" variant={isShortScreen ? 'title' : 'hero'}>
            {t('auth.welcome.title')}
          </Text>
          <Text color="secondary" className="mb-2.5">
            {t('auth.welcome.subtitle')}
          </Text>
          <Button label={t('auth.welcome.signIn')} onPress={() => router.push('/sign-in')} />
          <Button
            variant="secondary"
            label={t('auth.welcome.demo')}
            isLoading={startDemo.isPending}
            onPress={startDemo.run}
          />
          <Text variant="caption" color="secondary" className="mt-1.5 text-center">
            {t('auth.welcome.promise')}
          </Text>
        </View>
      </ScrollView>
    </View>
  );
}
