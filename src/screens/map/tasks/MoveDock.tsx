import Move from 'lucide-react-native/icons/move';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { editCorner } from '@/actions/areas';
import { movePoint } from '@/actions/points';
import { formatNumber, joined } from '@/i18n/format';
import { editorTexts } from '@/i18n/texts';
import { withCornerEdited } from '@/trench/edits/areas';
import { movedBetween, withPlaceMoved } from '@/trench/edits/moves';
import { rowById } from '@/trench/edits/rows';
import { previewOf } from '@/trench/edits/settled';
import { boundsOf, centreOf, distanceM } from '@/trench/geometry';
import { anchorId, anchorPosition } from '@/trench/layout';
import { anchorName, cornerLetter } from '@/trench/names';
import { movedText } from '@/trench/planWording';
import { Cancelled } from '@/trench/Progress';
import type { Anchor, Position } from '@/trench/schema';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/messages';
import { Text } from '@/ui/Text';
import { useLanguage } from '@/ui/useTexts';
import { askIfFar } from '../../placing/askIfFar';
import { useRemoval } from '../../shared/commands/useDeletion';
import { useCore } from '../../shared/state/useCore';
import { underCrosshair } from '../aim';
import { MeasureTool, ToolRow } from '../controls/tools';
import { FlipButton } from '../selection/Readings';
import { useEditor, type Editor, type TaskProps } from '../useEditor';
import { TaskDock } from './TaskDock';

const UNMOVED_M = 0.05;

/** The crosshair starts on what is to be moved, unless it was already out and aimed for a point. */
export function beginMove(editor: Editor, anchor: Anchor): void {
  const aimed = editor.byCrosshair && 'pointId' in anchor;
  if (!aimed) editor.map.centreOn(anchorPosition(editor.records, anchor)!);
  editor.begin({ kind: 'move', anchor });
}

/** Gives true once it has moved. A drag may be a slip of the glove, so that `alwaysAsks`. */
type MoveByHand = (
  anchor: Anchor,
  to: Position,
  options?: { alwaysAsks: boolean },
) => Promise<boolean>;

export function useMove(editor: Editor): MoveByHand {
  const { records } = editor;
  const core = useCore();
  const language = useLanguage();
  const t = editorTexts[language];
  return async (anchor, to, options) => {
    const name = anchorName(records, anchor, language);
    const { source, ...from } = anchorPosition(records, anchor)!;
    const metres = formatNumber(distanceM(from, to), language, 2);
    async function move(): Promise<unknown> {
      const moved = movedBetween(
        records,
        previewOf(records, (old) => withPlaceMoved(old, anchor, to)),
      );
      const follows =
        moved.points + moved.corners > 1 && t.figureFollows(movedText(moved, language));
      const title = t.moveQuestion(name, metres);
      const question = {
        title,
        text: joined(
          [follows, (source === 'gps' || source === 'survey') && t.moveConsequence],
          ' ',
        ),
        confirmLabel: t.move,
      };
      if ((follows || options?.alwaysAsks) && !(await confirm(question))) throw new Cancelled();
      await askIfFar(records, to, language);
      if ('pointId' in anchor) return movePoint(core, records.trench.id, anchor.pointId, to);
      return editCorner(core, records.trench.id, { ...anchor, kind: 'move', to });
    }
    return !!(await editor.record(move, { saved: t.saved(name) }));
  };
}

/** What can be done at an area's corner, besides moving it. */
function CornerCommands({ anchor }: { anchor: { areaId: string; corner: number } }): ReactElement {
  const editor = useEditor();
  const { records } = editor;
  const core = useCore();
  const language = useLanguage();
  const removal = useRemoval(records);
  const [t, letter] = [editorTexts[language], cornerLetter(anchor.corner)];

  async function addAfter(): Promise<void> {
    const aimed = await underCrosshair(editor);
    const { kind, corners } = rowById(records, 'areas', anchor.areaId);
    const here = corners[anchor.corner]!;
    const next = corners[anchor.corner + 1] ?? (kind === 'existing' ? here : corners[0]!);
    // A crosshair that has not been moved is on the old corner, so the new one goes halfway on.
    const isAimed = distanceM(aimed, here) > UNMOVED_M;
    const to = isAimed ? aimed : centreOf(boundsOf([here, next])!);
    const added = await editor.record(async () => {
      await askIfFar(records, to, language);
      return editCorner(core, records.trench.id, { ...anchor, kind: 'addAfter', to });
    });
    if (added) editor.returnTo(anchor.areaId);
  }

  async function remove(): Promise<void> {
    const edit = { ...anchor, kind: 'remove' } as const;
    const removed = await removal(
      anchorName(records, anchor, language),
      () => withCornerEdited(records, edit),
      () => editCorner(core, records.trench.id, edit),
    );
    if (removed) editor.returnTo(anchor.areaId);
  }

  return (
    <ToolRow>
      <MeasureTool to={anchor} />
      <Button
        grow
        layout="stacked"
        icon={Plus}
        label={t.addCornerAfter(letter)}
        disabled={!editor.entitled}
        onPress={addAfter}
      />
      <Button
        grow
        layout="stacked"
        kind="danger"
        icon={Trash}
        label={t.deleteCorner(letter)}
        onPress={remove}
      />
    </ToolRow>
  );
}

export function MoveDock({ task: { anchor } }: TaskProps<'move'>): ReactElement {
  const editor = useEditor();
  const language = useLanguage();
  const t = editorTexts[language];
  const name = anchorName(editor.records, anchor, language);
  const move = useMove(editor);

  async function moveHere(): Promise<void> {
    if (await move(anchor, await underCrosshair(editor))) editor.returnTo(anchorId(anchor));
  }

  return (
    <TaskDock
      title={'corner' in anchor ? name : t.moveToCrosshair}
      main={{ icon: Move, label: t.moveHere(name), onPress: moveHere }}
    >
      {'corner' in anchor ? (
        <>
          <CornerCommands anchor={anchor} />
          <FlipButton anchor={anchor} />
        </>
      ) : (
        <Text tone="pencil">{t.moveHint(name)}</Text>
      )}
    </TaskDock>
  );
}
