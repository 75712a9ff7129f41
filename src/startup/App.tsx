import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { languagePreference } from '@/actions/preferences';
import { PendingPhoto } from '@/screens/photos/PendingPhoto';
import { CoreContext, usePreference } from '@/screens/shared/useCore';
import { CannotStart } from '@/screens/trouble/CannotStart';
import { Crashed } from '@/screens/trouble/Crashed';
import { fontFiles } from '@/ui/fonts';
import { MessageHost } from '@/ui/MessageHost';
import { colour } from '@/ui/tokens';
import { Speaking } from './Speaking';
import { useStart } from './useStart';

void SplashScreen.preventAutoHideAsync();

const screenOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: colour.paper },
  // A swipe from the edge still goes back. One across the screen would fight the map.
  fullScreenGestureEnabled: false,
};

function Screens(): ReactElement {
  return (
    <Speaking chosen={usePreference(languagePreference)}>
      <StatusBar style="dark" />
      <Stack screenOptions={screenOptions} unstable_screenErrorBoundary={Crashed} />
      <PendingPhoto />
      <MessageHost />
    </Speaking>
  );
}

export function App(): ReactElement | null {
  const start = useStart();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const waiting = start.state === 'starting' || !(fontsLoaded || fontError);
  useEffect(() => {
    if (!waiting) void SplashScreen.hideAsync();
  }, [waiting]);

  if (waiting) return null;
  if (start.state === 'failed') {
    return (
      <Speaking chosen="system">
        <CannotStart error={start.error} retry={start.retry} />
      </Speaking>
    );
  }
  return (
    <CoreContext value={start.core}>
      <Screens />
    </CoreContext>
  );
}
