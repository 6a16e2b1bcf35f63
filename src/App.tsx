import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useToast } from 'react-native-toast-notifications';
import { RateUpdater } from '@/features/rates/RateUpdater';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ErrorBoundary } from '@/shared/components/ErrorBoundary';
import { AppToastProvider } from '@/shared/components/Toast';
import { PlatformServicesContext, type PlatformServices } from '@/shared/platform/platformServices';
import { useTheme } from '@/shared/theme/theme';
import { ThemeProvider } from '@/shared/theme/ThemeProvider';
import { fontFamilies } from '@/shared/theme/tokens';
import { StoreProviders, type StoreDependencies } from './StoreProviders';

const FONT_SOURCES = {
  ...Ionicons.font,
  [fontFamilies.regular]: require('../assets/fonts/Pretendard-Regular.otf'),
  [fontFamilies.semibold]: require('../assets/fonts/Pretendard-SemiBold.otf'),
  [fontFamilies.bold]: require('../assets/fonts/Pretendard-Bold.otf'),
};

// RootNavigator hides the splash screen once the first screen has mounted.
void preventAutoHideAsync();

/** What differs between production, development and tests. */
export type AppDependencies = StoreDependencies & PlatformServices;

export function App(dependencies: AppDependencies): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider>
            <StatusBar style="auto" />
            <PlatformServicesContext value={dependencies}>
              <AppToastProvider>
                <AppContent {...dependencies} />
              </AppToastProvider>
            </PlatformServicesContext>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ ratesSource, savedStore }: StoreDependencies): ReactElement {
  const { colors } = useTheme();
  const toast = useToast();
  const [hasLoadedFonts, fontError] = useFonts(FONT_SOURCES);
  const [resetCount, setResetCount] = useState(0);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  function remountStores(): void {
    // An undo that is still on screen would write through the discarded stores.
    toast.hideAll();
    setResetCount(resetCount + 1);
  }

  return (
    <StoreProviders key={resetCount} ratesSource={ratesSource} savedStore={savedStore}>
      {(hasLoadedFonts || fontError) && (
        <ErrorBoundary>
          <RateUpdater />
          <RootNavigator onReset={remountStores} />
        </ErrorBoundary>
      )}
    </StoreProviders>
  );
}
