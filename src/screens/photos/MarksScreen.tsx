import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import Eraser from 'lucide-react-native/icons/eraser';
import X from 'lucide-react-native/icons/x';
import clamp from 'lodash/clamp';
import round from 'lodash/round';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import * as z from 'zod';
import { editPhotos } from '@/actions/photos';
import type { Xy } from '@/drawing/shapes';
import { controlTexts, photoTexts } from '@/i18n/texts';
import { limits } from '@/trench/limits';
import { pointName } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import { photoSchema, type Mark, type Photo } from '@/trench/schema';
import { Button, IconButton } from '@/ui/Button';
import { confirm, tell } from '@/ui/messages';
import { Screen } from '@/ui/Screen';
import { Across } from '@/ui/Stack';
import { colour } from '@/ui/tokens';
import { useTexts } from '@/ui/useTexts';
import { useRecording } from '../shared/commands/useRecording';
import { draftOf, useDraftForm } from '../shared/forms/useDraftForm';
import { useSubject } from '../shared/forms/useSubject';
import { RecordGone } from '../shared/navigation/Gone';
import { goBack, trenchPath } from '../shared/navigation/routes';
import type { TrenchScreenProps } from '../shared/navigation/trenchRoute';
import { useCore } from '../shared/state/useCore';
import { EntitlementNotice } from '../subscription/EntitlementNotice';
import { StoredPicture } from './StoredPicture';
import { fitted, usePictureSize, type Size } from './useStoredPicture';

/** A glove slides this far in what is meant as a tap. */
const SLIP_DP = 20;
/** What a tap draws, as shares of the picture's short edge. */
const [TAPPED_RING, TAPPED_ARROW] = [0.13, 0.2];

const schema = z.object({ marks: photoSchema.shape.marks.unwrap() });

/** A drag goes from an arrow's tail to its head, or from a ring's middle to its edge. */
function markOf(kind: Mark['kind'], start: Xy, end: Xy, { width, height }: Size): Mark {
  const spot = (x: number, y: number): Mark['to'] => ({
    x: round(clamp(x / width, 0, 1), 4),
    y: round(clamp(y / height, 0, 1), 4),
  });
  const [x, y] = start;
  if (Math.hypot(end[0] - x, end[1] - y) > SLIP_DP) {
    return { kind, from: spot(x, y), to: spot(...end) };
  }
  // Towards the middle there is always room.
  const edge = Math.min(width, height);
  const [right, down] = [x < width / 2 ? edge : -edge, y < height / 2 ? edge : -edge];
  return kind === 'ring'
    ? { kind, from: spot(x, y), to: spot(x + right * TAPPED_RING, y) }
    : { kind, from: spot(x + right * TAPPED_ARROW, y + down * TAPPED_ARROW), to: spot(x, y) };
}

interface BoardProps {
  filePath: string;
  marks: readonly Mark[];
  kind: Mark['kind'];
  onDraw(mark: Mark): void;
}

function Board({ filePath, marks, kind, onDraw }: BoardProps): ReactElement {
  const t = useTexts(photoTexts);
  const picture = usePictureSize(filePath);
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const [drawing, setDrawing] = useState<Mark>();
  const touch = useRef<{ start: Xy; page: Xy }>({ start: [0, 0], page: [0, 0] });
  const size = picture ? fitted(picture, frame) : frame;

  // Once a finger has left the picture, Android gives its location in another view.
  function markTo({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): Mark {
    const { start, page } = touch.current;
    return markOf(kind, start, [start[0] + pageX - page[0], start[1] + pageY - page[1]], size);
  }

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <View
        accessible
        role="img"
        aria-label={t.photoToMark}
        style={[styles.board, { width: size.width, height: size.height }]}
        onStartShouldSetResponder={() => !!picture}
        onResponderTerminationRequest={() => false}
        onResponderGrant={({ nativeEvent: { locationX, locationY, pageX, pageY } }) => {
          touch.current = { start: [locationX, locationY], page: [pageX, pageY] };
        }}
        onResponderMove={(event) => setDrawing(markTo(event))}
        onResponderTerminate={() => setDrawing(undefined)}
        onResponderRelease={(event) => {
          setDrawing(undefined);
          onDraw(markTo(event));
        }}
      >
        <StoredPicture filePath={filePath} marks={marks.concat(drawing ?? [])} />
      </View>
    </View>
  );
}

function MarksForm({ records, photo }: { records: TrenchRecords; photo: Photo }): ReactElement {
  const core = useCore();
  const [t, controls] = [useTexts(photoTexts), useTexts(controlTexts)];
  const { entitled, record } = useRecording(records);
  const [kind, setKind] = useState<Mark['kind']>('arrow');
  const { id, trenchId } = photo;
  const title = t.marksAt(pointName(records, photo.pointId));
  const form = useDraftForm({
    ...draftOf(records.trench, title, 'marks', { record: id }),
    initial: { marks: photo.marks ?? [] },
    schema,
  });
  const { marks } = form.values;
  const leave = (): void => goBack(trenchPath(trenchId, 'photo', { record: id }));

  function draw(mark: Mark): void {
    if (marks.length >= limits.listEntries) void tell(t.tooManyMarks(limits.listEntries));
    else form.set({ marks: [...marks, mark] });
  }

  async function save(): Promise<void> {
    const change = { id, marks: marks.length > 0 ? marks : undefined };
    if (form.changed && !(await record(() => editPhotos(core, trenchId, [change])))) return;
    leave();
    form.discard();
  }

  async function cancel(): Promise<void> {
    const labels = { confirmLabel: controls.discard, cancelLabel: controls.keepTyping };
    const question = { ...labels, title: t.discardMarksQuestion, danger: true };
    if (form.changed && !(await confirm(question))) return;
    leave();
    form.discard();
  }

  const tool = { layout: 'stacked', kind: 'choice', grow: true } as const;
  return (
    <Screen
      title={title}
      subtitle={form.changed ? controls.notSavedYet : t.marksHint}
      onBack={leave}
      actions={<IconButton kind="quiet" icon={X} label={controls.cancel} onPress={cancel} />}
      body="fill"
      footer={
        <>
          {!entitled && <EntitlementNotice pinned />}
          <Across>
            <Button
              {...tool}
              icon={ArrowUpRight}
              label={t.arrow}
              selected={kind === 'arrow'}
              onPress={() => setKind('arrow')}
            />
            <Button
              {...tool}
              icon={Circle}
              label={t.ring}
              selected={kind === 'ring'}
              onPress={() => setKind('ring')}
            />
            <Button
              {...tool}
              kind="plain"
              icon={Eraser}
              label={t.removeLast}
              disabled={marks.length === 0}
              onPress={() => form.set({ marks: marks.slice(0, -1) })}
            />
            <Button
              kind="main"
              icon={Check}
              label={controls.save}
              disabled={!entitled}
              onPress={save}
              style={styles.save}
            />
          </Across>
        </>
      }
    >
      <Board filePath={photo.filePath} marks={marks} kind={kind} onDraw={draw} />
    </Screen>
  );
}

export function MarksScreen(props: TrenchScreenProps): ReactElement {
  const photo = useSubject(props, props.records.photos).record;
  return photo ? (
    <MarksForm key={photo.id} records={props.records} photo={photo} />
  ) : (
    <RecordGone />
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colour.wash },
  board: { position: 'absolute', pointerEvents: 'box-only', userSelect: 'none' },
  // On a phone that lies on its side it shares the tools' row.
  save: { flexGrow: 1, flexBasis: 220 },
});
