import { refusal } from '@/i18n/Refusal';
import { contentTexts } from '@/i18n/texts';
import { reaches } from '../depths';
import { nameInTrench } from '../names';
import type { TrenchRecords } from '../records';
import { putRow, rowById, type Input, type Stamp } from './rows';

/**
 * A depth is measured to a pipe that passes its point, or to a part that lies there. One that was
 * stored otherwise can still have its figure and its note corrected.
 */
export function withDepth(
  records: TrenchRecords,
  input: Input<'depths'>,
  stamp: Stamp,
): TrenchRecords {
  const point = rowById(records, 'points', input.pointId);
  const old = input.id === undefined ? undefined : rowById(records, 'depths', input.id);
  const isAsBefore = (field: 'installationId' | 'partId'): boolean =>
    old?.pointId === point.id && old[field] === input[field];
  if (input.partId && !isAsBefore('partId')) {
    const part = rowById(records, 'pointInstallations', input.partId);
    if (part.pointId !== point.id) {
      throw refusal(contentTexts, (t, language) =>
        t.partElsewhere(nameInTrench(records, part, language), point.name),
      );
    }
  }
  if (input.installationId && !isAsBefore('installationId')) {
    const pipe = rowById(records, 'linearInstallations', input.installationId);
    if (!reaches(records, pipe, point.id)) {
      throw refusal(contentTexts, (t, language) =>
        t.pipeMissesPoint(nameInTrench(records, pipe, language), point.name),
      );
    }
  }
  return putRow(records, 'depths', input, stamp);
}
