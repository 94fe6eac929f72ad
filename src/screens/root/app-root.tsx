import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { deviceDecimalSeparator } from '@/device/locale';
import { ConfirmHost } from '@/ui/confirm';
import { FONT_FILES } from '@/ui/fonts';
import { AboveOverlays, OverlayHost } from '@/ui/overlay';
import { AppNoticeContext } from '@/ui/screen';
import { ThemeProvider, useTheme } from '@/ui/theme';
import { ToastHost } from '@/ui/toast';
import { setDecimalSeparator } from '@/wording/numbers';
import { LibraryGate } from './library-gate';
import { ScreenCrash } from './trouble';
import { UnsavedBanner } from './unsaved-banner';

const UNSAVED_BANNER = <UnsavedBanner />;

function Screens(): ReactElement {
  const backgroundColor = useTheme().colors.ground;
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  setDecimalSeparator(deviceDecimalSeparator());
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor }}>
      <LibraryGate isReady={areFontsLoaded || fontError !== null}>
        <OverlayHost>
          <AppNoticeContext value={UNSAVED_BANNER}>
            <Stack
              unstable_screenErrorBoundary={ScreenCrash}
              screenOptions={{
                headerShown: false,
                contentStyle: { backgroundColor },
                // From iOS 26 a swipe anywhere goes back, which is how a car is dragged.
                fullScreenGestureEnabled: false,
              }}
            />
          </AppNoticeContext>
        </OverlayHost>
        <ConfirmHost />
        <AboveOverlays>
          <ToastHost />
        </AboveOverlays>
      </LibraryGate>
    </GestureHandlerRootView>
  );
}

export function AppRoot(): ReactElement {
  return (
    <ThemeProvider>
      <KeyboardProvider>
        {/* In a browser the router's own provider reports no insets. */}
        <SafeAreaProvider>
          <Screens />
        </SafeAreaProvider>
      </KeyboardProvider>
    </ThemeProvider>
  );
}
