import '@/global.css';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { Adapters } from '@/adapters/adapters';
import { ErrorState } from '@/components/ui/EmptyState';
import { colors } from '@/config/theme';
import { createQueryClient } from '@/hooks/queryClient';
import { AdaptersContext } from '@/hooks/useAdapters';
import { SessionManagerContext } from '@/hooks/useSessionManager';
import { i18n } from '@/i18n';
import { openSessionManager } from '@/services/session/sessionManager';

import { routeContext } from './routeContext';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, ...Ionicons.font };
const ROOT_STYLE = { flex: 1, backgroundColor: colors.background };

interface AppRootProps {
  adapters: Adapters;
  apiUrl: string;
}

/** Renders the routes once the fonts and the last session have loaded. The splash screen shows until then. */
function Routes({ adapters, apiUrl }: AppRootProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const launch = useQuery({
    queryKey: ['sessionManager'],
    queryFn: () => openSessionManager(adapters, apiUrl),
    staleTime: Infinity,
    structuralSharing: false,
  });
  const isReady = (areFontsLoaded || fontError !== null) && !launch.isPending;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (!launch.data) return <ErrorState onRetry={() => void launch.refetch()} />;
  return (
    <SessionManagerContext value={launch.data}>
      <ExpoRoot context={routeContext} />
    </SessionManagerContext>
  );
}

function AppRoot(props: AppRootProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={ROOT_STYLE}>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <AdaptersContext value={props.adapters}>
              <StatusBar style="dark" />
              <Routes {...props} />
            </AdaptersContext>
          </QueryClientProvider>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Called once by each entry point. */
export function registerApp(props: AppRootProps): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <AppRoot {...props} />);
}
