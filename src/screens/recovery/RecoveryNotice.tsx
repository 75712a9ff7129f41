import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import type { ReactElement } from 'react';
import { savePreference } from '@/actions/preferences';
import { recoveriesPreference } from '@/actions/recovery';
import { formatDateTime, joined, lines } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { recoveryTexts, trenchTexts } from '@/i18n/texts';
import type { Recovery } from '@/storage/recovery/rebuild';
import { Notice } from '@/ui/Notice';
import { useLanguage } from '@/ui/useTexts';
import { useAttempt } from '../shared/commands/useAction';
import { useCore, useCoreState, usePreference } from '../shared/state/useCore';

/** Of the trenches that came whole from their copies, only the latest are named. */
const MOST_NAMED = 5;

function describe({ name, copiedAt, isWhole, lost }: Recovery, language: Language): string {
  const t = recoveryTexts[language];
  if (name === undefined) return t.unreadable;
  const quoted = trenchTexts[language].quoted(name);
  if (isWhole) return t.whole(quoted);
  const source = copiedAt
    ? t.fromCopy(quoted, formatDateTime(copiedAt, language))
    : t.noCopy(quoted);
  return joined([source, lost > 0 && t.lost(lost)], ' ');
}

/** Says what was recovered and from when, and offers the files that no record names. */
export function RecoveryNotice(): ReactElement {
  const core = useCore();
  const language = useLanguage();
  const t = recoveryTexts[language];
  const attempt = useAttempt();
  const recoveries = usePreference(recoveriesPreference);
  const strays = useCoreState(({ strayPaths }) => strayPaths.length);
  const [copied, hurt] = partition(recoveries, ({ copiedAt, lost }) => copiedAt && lost === 0);

  const named = [...hurt, ...orderBy(copied, 'copiedAt', 'desc').slice(0, MOST_NAMED)];
  const more = recoveries.length - named.length;
  const dismiss = (): unknown => attempt(() => savePreference(core, recoveriesPreference, []));
  return (
    <>
      {recoveries.length > 0 && (
        <Notice
          icon={LifeBuoy}
          text={lines([
            t.rebuilt,
            ...named.map((each) => describe(each, language)),
            more > 0 && t.more(more),
          ])}
          action={{ label: t.understood, onPress: dismiss }}
        />
      )}
      {strays > 0 && (
        <Notice
          icon={Images}
          text={t.strays(strays)}
          action={{ label: t.show, onPress: () => router.navigate('/strays') }}
        />
      )}
    </>
  );
}
