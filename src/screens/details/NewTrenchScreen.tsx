import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { createTrench } from '@/actions/trenches';
import { trenchTexts } from '@/i18n/texts';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { FormScreen } from '../shared/forms/FormScreen';
import { useDraftForm } from '../shared/forms/useDraftForm';
import { openPage, trenchPath } from '../shared/navigation/routes';
import { useCore } from '../shared/state/useCore';
import { DetailsFields } from './DetailsFields';
import { detailsForm, detailsValues } from './detailsForm';

export function NewTrenchScreen(): ReactElement {
  const core = useCore();
  const t = useTexts(trenchTexts);
  const form = useDraftForm({
    name: 'new',
    place: { path: '/new', title: t.newTrench },
    initial: detailsValues({ purpose: 'water_sewer' }, useLanguage()),
    schema: detailsForm,
  });
  return (
    <FormScreen
      title={t.newTrench}
      form={form}
      saveLabel={t.create}
      saved={t.created}
      save={(details) => createTrench(core, details)}
      parentPath="/"
      onSaved={({ trench }) => {
        // The overview goes beneath the map, so that Back leads there.
        router.replace(trenchPath(trench.id));
        openPage(trench.id, 'map');
      }}
    >
      <DetailsFields form={form} />
    </FormScreen>
  );
}
