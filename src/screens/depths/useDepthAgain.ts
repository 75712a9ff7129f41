import { addDepths } from '@/actions/contents';
import { formTexts } from '@/i18n/texts';
import { lastDepthAgain } from '@/trench/depths';
import { pointName } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import type { ButtonProps } from '@/ui/Button';
import { useTexts } from '@/ui/useTexts';
import { useRecording } from '../shared/commands/useRecording';
import { useCore } from '../shared/state/useCore';

type Chip = Pick<ButtonProps, 'label' | 'spokenLabel' | 'onPress'>;

/** A button that records the last depth at this point too, when there is one to repeat. */
export function useDepthAgain(records: TrenchRecords, pointId: string): Chip | undefined {
  const core = useCore();
  const t = useTexts(formTexts);
  const { entitled, record } = useRecording(records);
  const depths = lastDepthAgain(records, pointId);
  if (!entitled || !depths[0]) return undefined;
  const [label, point] = [`${depths[0].depthCm} cm`, pointName(records, pointId)];
  return {
    label,
    spokenLabel: t.depth.again(label, point),
    onPress: () =>
      record(() => addDepths(core, records.trench.id, depths), { saved: t.savedAt(label, point) }),
  };
}
