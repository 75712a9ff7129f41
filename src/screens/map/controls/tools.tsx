import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Camera from 'lucide-react-native/icons/camera';
import Crosshair from 'lucide-react-native/icons/crosshair';
import GitBranch from 'lucide-react-native/icons/git-branch';
import Images from 'lucide-react-native/icons/images';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Ruler from 'lucide-react-native/icons/ruler';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { lineOfSlot } from '@/actions/nextPoint';
import { editorTexts, photoTexts } from '@/i18n/texts';
import { layoutOf, type LaidLine } from '@/trench/layout';
import type { Anchor } from '@/trench/schema';
import { Button, type ButtonProps } from '@/ui/Button';
import { Across } from '@/ui/Stack';
import { space } from '@/ui/tokens';
import { useTexts } from '@/ui/useTexts';
import { usePhotoCapture } from '../../photos/usePhotoCapture';
import { openPage } from '../../shared/navigation/routes';
import { aim, useCanAim } from '../aim';
import { blankTape } from '../tape/readTape';
import { TapeMenu } from '../tape/TapeMenu';
import { useAddPoint } from '../useAddPoint';
import { useEditor, type Editor } from '../useEditor';
import { bringIntoView } from '../view/bringIntoView';

const NARROW_DP = 360;

type StackedProps = Pick<
  ButtonProps,
  'label' | 'spokenLabel' | 'icon' | 'kind' | 'selected' | 'disabled' | 'onPress'
>;

/** An icon over one word. */
export function StackedButton(props: StackedProps): ReactElement {
  return <Button grow layout="stacked" style={styles.tight} {...props} />;
}

interface ToolProps extends Omit<StackedProps, 'label'> {
  name: keyof typeof editorTexts.en.tool;
}

/** A screen reader hears the whole command. */
export function Tool({ name, ...button }: ToolProps): ReactElement {
  const [label, spokenLabel] = useTexts(editorTexts).tool[name];
  return <StackedButton label={label} spokenLabel={spokenLabel} {...button} />;
}

export function ToolRow({ children }: { children: ReactNode }): ReactElement {
  const narrow = useWindowDimensions().width < NARROW_DP;
  return <Across style={narrow ? styles.narrowRow : styles.row}>{children}</Across>;
}

export function CrosshairTool({ kind }: Pick<ButtonProps, 'kind'>): ReactElement {
  const { byCrosshair, gpsUsable, update } = useEditor();
  const toggle = (): void => update({ crosshair: !byCrosshair || !gpsUsable });
  return (
    <Tool name="crosshair" kind={kind} icon={Crosshair} selected={byCrosshair} onPress={toggle} />
  );
}

/** The line that is being worked on, once it has a stretch to measure. */
export function lineToMeasure({ records, slot }: Editor): LaidLine | undefined {
  return [lineOfSlot(records, slot), ...layoutOf(records).lines].find(
    (laid) => laid && laid.path.length > 1,
  );
}

export function Toolbar(): ReactElement {
  const editor = useEditor();
  const { records, entitled, begin } = editor;
  const [choosingTape, setChoosingTape] = useState(false);
  const newest = records.points.at(-1);
  const line = lineToMeasure(editor)?.line.id;
  // A selected point has its own Start branch.
  const pointOpen = layoutOf(records).pointById.has(editor.selectedId ?? '');
  const quiet = { kind: 'quiet', disabled: !entitled } as const;
  return (
    <Across style={styles.toolbar}>
      <CrosshairTool kind="quiet" />
      {!pointOpen && (
        <Tool
          {...quiet}
          name="branch"
          icon={GitBranch}
          disabled={!entitled || !newest}
          onPress={() => newest && begin({ kind: 'branch', pointId: newest.id })}
        />
      )}
      <Tool
        {...quiet}
        name="area"
        icon={Pentagon}
        onPress={() => begin({ kind: 'area', areaKind: 'dug_out', corners: [] })}
      />
      <Tool {...quiet} name="tape" icon={Ruler} onPress={() => setChoosingTape(true)} />
      {!!line && (
        <Tool
          {...quiet}
          name="lengths"
          icon={MoveHorizontal}
          onPress={() => openPage(records.trench.id, 'lengths', { line })}
        />
      )}
      {choosingTape && <TapeMenu onClose={() => setChoosingTape(false)} />}
    </Across>
  );
}

export function MeasureTool({ to }: { to: Anchor }): ReactElement {
  const { entitled, begin } = useEditor();
  const measure = (): void => begin({ ...blankTape('distances'), to });
  return <Tool name="measure" icon={Ruler} disabled={!entitled} onPress={measure} />;
}

/** Depth, Photo and Installation for one point, each one tap away. */
export function PointTools({ pointId }: { pointId: string }): ReactElement {
  const { records, entitled } = useEditor();
  const t = useTexts(photoTexts);
  const { takePhoto, chooseFromLibrary, cameraAllowed } = usePhotoCapture(records);
  const open = (page: 'depth' | 'installation') => (): void =>
    openPage(records.trench.id, page, { point: pointId });
  const photo = cameraAllowed
    ? { icon: Camera, onPress: () => takePhoto(pointId) }
    : { icon: Images, onPress: () => chooseFromLibrary(pointId), spokenLabel: t.chooseFromLibrary };
  return (
    <>
      <Tool name="depth" icon={ArrowDownToLine} disabled={!entitled} onPress={open('depth')} />
      <Tool name="photo" disabled={!entitled} {...photo} />
      <Tool name="installation" icon={Wrench} disabled={!entitled} onPress={open('installation')} />
    </>
  );
}

export function AddPointButton(): ReactElement {
  const editor = useEditor();
  const t = useTexts(editorTexts);
  const addPoint = useAddPoint();
  const canAim = useCanAim(editor);

  async function add(): Promise<void> {
    const point = await addPoint(() => aim(editor), { repeatable: true });
    if (!point) return;
    if (editor.selectedId) editor.select(point.id);
    if (point.source === 'gps') await bringIntoView(editor.map, point);
  }

  return (
    <Button
      repeats
      kind="main"
      icon={editor.byCrosshair ? Crosshair : MapPinPlus}
      label={editor.byCrosshair ? t.addAtCrosshair : t.addHere}
      disabled={!canAim}
      onPress={add}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs },
  narrowRow: { gap: 2, marginHorizontal: -6 },
  // Five words in Bokmål take all of a small phone's width.
  toolbar: { gap: 0, marginHorizontal: -space.s },
  tight: { paddingHorizontal: 0 },
});
