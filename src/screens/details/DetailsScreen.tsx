import type { ReactElement } from 'react';
import { firmPreference } from '@/actions/firm';
import { saveDetails } from '@/actions/trenches';
import { settingsTexts } from '@/i18n/texts/settings';
import { trenchTexts } from '@/i18n/texts/trenches';
import { Section } from '@/ui/Section';
import { useTexts } from '@/ui/useTexts';
import { FirmFields } from '../shared/FirmFields';
import { FormScreen } from '../shared/FormScreen';
import { trenchPath } from '../shared/routes';
import type { TrenchScreenProps } from '../shared/trenchRoute';
import { useCore, usePreference } from '../shared/useCore';
import { draftOf, useDraftForm } from '../shared/useDraftForm';
import { DetailsFields } from './DetailsFields';
import { detailsForm, detailsValues } from './detailsForm';

export function DetailsScreen({ records }: TrenchScreenProps): ReactElement {
  const { trench } = records;
  const core = useCore();
  const t = useTexts(trenchTexts);
  const ownFirm = usePreference(firmPreference);
  const form = useDraftForm({
    ...draftOf(trench, t.editDetails, 'details'),
    initial: detailsValues(trench, trench.firm ?? ownFirm),
    schema: detailsForm,
  });
  return (
    <FormScreen
      title={t.editDetails}
      records={records}
      form={form}
      save={(details) => saveDetails(core, trench.id, details)}
      // A trench without a firm is offered the one in Settings, which only Save puts into it.
      edits={!!trench.firm || !Object.values(ownFirm).some(Boolean)}
      parentPath={trenchPath(trench.id)}
    >
      <DetailsFields form={form} />
      <Section title={useTexts(settingsTexts).firm}>
        <FirmFields field={(name) => form.field(name === 'name' ? 'firmName' : name)} />
      </Section>
    </FormScreen>
  );
}
