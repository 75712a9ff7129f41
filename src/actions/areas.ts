import { say } from '@/i18n/language';
import { stepTexts } from '@/i18n/texts';
import { withArea, withCornerEdited, type CornerEdit } from '@/trench/edits/areas';
import type { TrenchRecords } from '@/trench/records';
import type { Core } from './Core';
import { saving } from './records';
import { editTrench } from './writePath';

export const saveArea = saving('areas', withArea);

export function editCorner(core: Core, trenchId: string, edit: CornerEdit): Promise<TrenchRecords> {
  const verb = ({ move: 'move', addAfter: 'add', remove: 'delete' } as const)[edit.kind];
  return editTrench(core, trenchId, {
    isDeletion: edit.kind === 'remove',
    apply: (records) => withCornerEdited(records, edit),
    name: () => say(stepTexts, (t) => t[verb](t.noun.corner)),
  });
}
