import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { firmPreference } from '@/actions/firm';
import { saveDetails } from '@/actions/trenches';
import { settingsTexts, terms, trenchTexts } from '@/i18n/texts';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Section';
import { Across } from '@/ui/Stack';
import { TextField } from '@/ui/TextField';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { FirmFields } from '../settings/FirmFields';
import { LogoPicture } from '../settings/FirmLogo';
import { useDeletion } from '../shared/commands/useDeletion';
import { FormScreen } from '../shared/forms/FormScreen';
import { draftOf, useDraftForm } from '../shared/forms/useDraftForm';
import { trenchPath } from '../shared/navigation/routes';
import type { TrenchScreenProps } from '../shared/navigation/trenchRoute';
import { useCore, usePreference } from '../shared/state/useCore';
import { DetailsFields } from './DetailsFields';
import { detailsForm, detailsValues } from './detailsForm';

export function DetailsScreen({ records }: TrenchScreenProps): ReactElement {
  const { trench } = records;
  const core = useCore();
  const t = useTexts(trenchTexts);
  const ownFirm = usePreference(firmPreference);
  const language = useLanguage();
  const { field } = terms[language];
  const [logo] = records.logos;
  const remove = useDeletion(records);
  const form = useDraftForm({
    ...draftOf(trench, t.editDetails, 'details'),
    initial: detailsValues({ ...trench, firm: trench.firm ?? ownFirm }, language),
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
      <TextField optional label={field.caseNo} {...form.field('caseNo')} />
      <TextField
        optional
        label={field.filledOn}
        hint={t.filledOnHint}
        {...form.field('filledOn')}
      />
      <TextField
        optional
        keypad="note"
        label={field.revisionNote}
        {...form.field('revisionNote')}
      />
      <Section title={settingsTexts[language].firm}>
        <FirmFields field={(name) => form.field(name === 'name' ? 'firmName' : name)} />
        {logo && (
          <Across>
            <LogoPicture jpegBase64={logo.jpegBase64} />
            <Button
              grow
              icon={Trash}
              label={settingsTexts[language].removeLogo}
              onPress={() => remove('logos', logo.id, field.logo.toLowerCase())}
            />
          </Across>
        )}
      </Section>
    </FormScreen>
  );
}
