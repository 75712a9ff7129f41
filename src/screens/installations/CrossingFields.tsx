import type { ReactElement } from 'react';
import { formTexts, terms } from '@/i18n/texts';
import { usualSurface } from '@/trench/depths';
import { laidLine, layoutOf } from '@/trench/layout';
import type { Tables } from '@/trench/records';
import { TextField } from '@/ui/TextField';
import { useLanguage } from '@/ui/useTexts';
import type { DraftForm } from '../shared/forms/useDraftForm';
import type { InstallationValues } from './installationForm';

interface Props {
  records: Tables;
  form: DraftForm<InstallationValues, unknown>;
  isNew: boolean;
}

/** Someone else's pipe or cable has an owner, a direction, and a depth that is measured just once. */
export function CrossingFields({ records, form, isNew }: Props): ReactElement | null {
  const language = useLanguage();
  const t = formTexts[language].installation;
  const { field, measuredFrom } = terms[language];
  const { kind, pointId, owner, crossingDeg, depthCm } = form.values;
  const crosses = kind === 'crossing' || kind === 'unidentified_service';
  if (!crosses && !owner && !crossingDeg && !depthCm) return null;
  const point = layoutOf(records).pointById.get(pointId);
  const path = (point && laidLine(records, point.lineId)?.path) ?? [];
  const start = Math.min(path.indexOf(point!), path.length - 2);
  const [from, to] = [path[start], path[start + 1]];
  return (
    <>
      {isNew && (
        <TextField
          optional
          keypad="whole"
          unit="cm"
          label={t.depthToTop}
          hint={`${field.measuredFrom}: ${measuredFrom[usualSurface(records)]}`}
          {...form.field('depthCm')}
        />
      )}
      <TextField
        optional
        keypad="decimal"
        unit="°"
        label={field.direction}
        hint={from && to && t.directionHint(from.name, to.name)}
        suggestions={['45', '90', '135']}
        {...form.field('crossingDeg')}
      />
      <TextField optional label={field.owner} {...form.field('owner')} />
    </>
  );
}
