import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { SplashScreen, Stack, usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Core } from '@/actions/Core';
import { languagePreference } from '@/actions/preferences';
import { setDocumentLanguage } from '@/device/documentLanguage';
import { PdfHost } from '@/device/PdfView';
import { languageFor, type Language } from '@/i18n/language';
import { terms, troubleTexts } from '@/i18n/texts';
import { PendingPhoto } from '@/screens/photos/PendingPhoto';
import { explain } from '@/screens/shared/commands/explain';
import { CoreContext, useCore, usePreference } from '@/screens/shared/state/useCore';
import { Crashed } from '@/screens/trouble/Crashed';
import { Button } from '@/ui/Button';
import { Empty } from '@/ui/Empty';
import { fontFiles } from '@/ui/fonts';
import { MessageHost } from '@/ui/MessageHost';
import { Screen } from '@/ui/Screen';
import { colour } from '@/ui/tokens';
import { LanguageContext, useLanguage } from '@/ui/useTexts';
import { keepCopies, startCore } from './startCore';

function CannotStart({ error, retry }: { error: unknown; retry(): void }): ReactElement {
  const language = useLanguage();
  const t = troubleTexts[language];
  return (
    <Screen
      title={terms[language].appName}
      footer={<Button kind="main" label={t.tryAgain} onPress={retry} />}
    >
      <Empty icon={Lock} title={t.cannotStart} text={explain(error, language)} />
    </Screen>
  );
}

interface Props {
  chosen: Language | 'system';
  children: ReactNode;
}

function LanguageProvider({ chosen, children }: Props): ReactElement {
  const languageTags = useLocales().map((locale) => locale.languageTag);
  const language = chosen === 'system' ? languageFor(languageTags) : chosen;
  useEffect(() => setDocumentLanguage(language, terms[language].appName), [language]);
  return <LanguageContext value={language}>{children}</LanguageContext>;
}

void SplashScreen.preventAutoHideAsync();

const screenOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: colour.paper },
  // A swipe from the edge still goes back. One across the screen would fight the map.
  fullScreenGestureEnabled: false,
};

/** Renews a trench's second copy as the user leaves it. */
function CopyOnLeaving(): null {
  const core = useCore();
  const trenchId = /^\/trench\/([^/]+)/.exec(usePathname())?.[1];
  useEffect(() => (trenchId ? () => keepCopies(core) : undefined), [core, trenchId]);
  return null;
}

function Screens(): ReactElement {
  return (
    <LanguageProvider chosen={usePreference(languagePreference)}>
      <StatusBar style="dark" />
      <Stack screenOptions={screenOptions} unstable_screenErrorBoundary={Crashed} />
      <PdfHost />
      <PendingPhoto />
      <CopyOnLeaving />
      <MessageHost />
    </LanguageProvider>
  );
}

type Start =
  | { state: 'starting' }
  | { state: 'ready'; core: Core }
  | { state: 'failed'; error: unknown; retry(): void };

function useStart(): Start {
  const [start, setStart] = useState<Start>({ state: 'starting' });
  useEffect(() => {
    const attempt = (): void =>
      void startCore().then(
        (core) => setStart({ state: 'ready', core }),
        (error: unknown) => setStart({ state: 'failed', error, retry: attempt }),
      );
    attempt();
  }, []);
  return start;
}

function Started(): ReactElement | null {
  const start = useStart();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const waiting = start.state === 'starting' || !(fontsLoaded || fontError);
  useEffect(() => {
    if (!waiting) void SplashScreen.hideAsync();
  }, [waiting]);

  if (waiting) return null;
  if (start.state === 'failed') {
    return (
      <LanguageProvider chosen="system">
        <CannotStart error={start.error} retry={start.retry} />
      </LanguageProvider>
    );
  }
  return (
    <CoreContext value={start.core}>
      <Screens />
    </CoreContext>
  );
}

/** In a browser, the router's own provider gives no insets. */
export function App(): ReactElement {
  return (
    <SafeAreaProvider>
      <Started />
    </SafeAreaProvider>
  );
}
