import union from 'lodash/union';
import type { ReactElement } from 'react';
import {
  csvDialectOf,
  csvDialectPreference,
  utmZoneOf,
  utmZonePreference,
} from '@/actions/exportChoices';
import { savePreference } from '@/actions/preferences';
import { mainlandZones, ownZoneOf } from '@/exchange/utmZone';
import { exportTexts } from '@/i18n/texts';
import type { TrenchRecords } from '@/trench/records';
import { Choices, choicesOf } from '@/ui/Choices';
import { Fold } from '@/ui/Fold';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { useAttempt } from '../shared/commands/useAction';
import { useCore, useCoreState } from '../shared/state/useCore';

export function ExportChoices({ records }: { records: TrenchRecords }): ReactElement {
  const core = useCore();
  const t = useTexts(exportTexts);
  const language = useLanguage();
  const attempt = useAttempt();
  const dialect = useCoreState((state) => csvDialectOf(state, language));
  const zone = useCoreState((state) => utmZoneOf(state, records).number);
  const own = ownZoneOf(records);
  return (
    <Fold label={own.inNorway ? t.choices : t.dialect}>
      <Choices
        label={t.dialect}
        choices={choicesOf(t.dialects)}
        value={dialect}
        onChange={(value) => attempt(() => savePreference(core, csvDialectPreference, value))}
      />
      {own.inNorway && (
        <Choices
          label={t.zone}
          choices={union(mainlandZones, [own.number]).map((value) => ({
            value,
            label: t.zoneName(value),
          }))}
          value={zone}
          onChange={(value) =>
            attempt(() => savePreference(core, utmZonePreference(records.trench.id), value))
          }
        />
      )}
    </Fold>
  );
}
