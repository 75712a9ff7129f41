import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import * as z from 'zod';
import { pinAttachment } from '@/actions/attachments';
import { attachmentTexts, controlTexts } from '@/i18n/texts';
import { useMap } from '@/map/MapView';
import { anchorPosition } from '@/trench/layout';
import { anchorName } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import { pinSchema, type Anchor, type Attachment, type Pin, type Position } from '@/trench/schema';
import { pinPosition, underlayOf } from '@/trench/underlay';
import { Button, IconButton } from '@/ui/Button';
import { confirm } from '@/ui/messages';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Sheet } from '@/ui/Sheet';
import { Across } from '@/ui/Stack';
import { useLanguage } from '@/ui/useTexts';
import { usePictureSize } from '../../photos/useStoredPicture';
import { useRecording } from '../../shared/commands/useRecording';
import { draftOf, useDraftForm } from '../../shared/forms/useDraftForm';
import { useSubject } from '../../shared/forms/useSubject';
import { useFix } from '../../shared/gps/useGps';
import { RecordGone } from '../../shared/navigation/Gone';
import { goBack, trenchPath } from '../../shared/navigation/routes';
import type { TrenchScreenProps } from '../../shared/navigation/trenchRoute';
import { useCore } from '../../shared/state/useCore';
import { ZoomablePicture } from '../../viewer/ZoomablePicture';
import { anchorsOf, PinMap } from './PinMap';

const schema = z.object({ pins: z.array(pinSchema).max(2) });

/** One place is being chosen: first on the picture, then on the ground. */
interface Choosing {
  place: number;
  spot?: Pick<Pin, 'x' | 'y'>;
  onGround?: boolean;
}

function PinForm(props: { records: TrenchRecords; attachment: Attachment }): ReactElement {
  const { records, attachment } = props;
  const { id, trenchId, title, filePath } = attachment;
  const core = useCore();
  const language = useLanguage();
  const [t, controls] = [attachmentTexts[language], controlTexts[language]];
  const { entitled, record } = useRecording(records);
  const phone = useFix();
  const size = usePictureSize(filePath);
  const form = useDraftForm({
    ...draftOf(records.trench, t.pinning(title), 'pin', { record: id }),
    initial: { pins: attachment.underlay?.pins ?? [] },
    schema,
  });
  // What a pin was matched to may have been deleted since the draft was left.
  const pins = form.values.pins.map(({ anchor, ...pin }): Pin => ({
    ...pin,
    ...(anchor && anchorPosition(records, anchor) && { anchor }),
  }));
  const [asked, setAsked] = useState<Choosing>();
  const map = useMap();
  const [listing, setListing] = useState(false);
  const choosing = asked ?? (pins.length < 2 ? { place: pins.length } : undefined);
  const underlay = size && { widthPx: size.widthPx, heightPx: size.heightPx, pins };
  const leave = (): void => goBack(trenchPath(trenchId, 'attachments'));

  function match({ lat, lon }: Position, anchor?: Anchor): void {
    if (!choosing?.spot) return;
    const { place, spot } = choosing;
    const pin = { x: spot.x, y: spot.y, lat, lon, ...(anchor && { anchor }) };
    form.set({ pins: Object.assign([...pins], { [place]: pin }) });
    setListing(false);
    setAsked(undefined);
  }
  const matchAnchor = (anchor: Anchor): void => match(anchorPosition(records, anchor)!, anchor);

  async function save(): Promise<void> {
    const write = (): Promise<unknown> => pinAttachment(core, trenchId, { id, underlay });
    if (form.changed && !(await record(write, { saved: t.pinned }))) return;
    leave();
    form.discard();
  }

  async function cancel(): Promise<void> {
    const labels = { confirmLabel: controls.discard, cancelLabel: controls.keepTyping };
    const question = { ...labels, title: t.discardPinsQuestion, danger: true };
    if (form.changed && !(await confirm(question))) return;
    leave();
    form.discard();
  }

  const step = (
    heading: string,
    hint: string,
    body: ReactNode,
    footer: ReactNode,
  ): ReactElement => (
    <Screen
      title={heading}
      subtitle={form.changed ? controls.notSavedYet : title}
      onBack={choosing?.onGround ? () => setAsked({ ...choosing, onGround: false }) : leave}
      actions={<IconButton kind="quiet" icon={X} label={controls.cancel} onPress={cancel} />}
      body="fill"
      footer={<Across>{footer}</Across>}
    >
      <ScrollView tabIndex={0} style={styles.hint}>
        <Notice tone="quiet" text={hint} />
      </ScrollView>
      {body}
    </Screen>
  );
  const main = { kind: 'main', style: styles.main } as const;

  if (choosing && !choosing.onGround) {
    return step(
      t.placeOnPicture(choosing.place + 1),
      t.tapPlace[choosing.place]!,
      <ZoomablePicture
        filePath={filePath}
        label={title}
        spot={choosing.spot}
        onTap={(spot) => setAsked({ ...choosing, spot })}
      />,
      <Button
        {...main}
        label={t.next}
        disabled={!choosing.spot}
        onPress={() => setAsked({ ...choosing, onGround: true })}
      />,
    );
  }

  const onMap = {
    including: pins.map((pin) => pinPosition(records, pin)),
    phone,
    map,
  };
  if (choosing) {
    const anchors = anchorsOf(records);
    return step(
      t.placeOnMap(choosing.place + 1),
      anchors.length > 0 ? t.tapAnchor : t.aimCrosshair,
      <>
        <PinMap records={{ ...records, attachments: [] }} {...onMap} onAnchor={matchAnchor} />
        {listing && (
          <Sheet list title={t.chooseAnchor} onClose={() => setListing(false)}>
            <FlashList
              data={anchors}
              renderItem={({ item }) => (
                <Row
                  inset
                  title={anchorName(records, item, language)}
                  onPress={() => matchAnchor(item)}
                />
              )}
            />
          </Sheet>
        )}
      </>,
      <>
        {anchors.length > 0 && (
          <Button grow label={t.chooseAnchor} onPress={() => setListing(true)} />
        )}
        <Button
          {...main}
          icon={Crosshair}
          label={t.useCrosshair}
          onPress={() => map.readCamera().then(({ centre }) => match(centre))}
        />
      </>,
    );
  }

  const pinned = { ...attachment, underlay };
  const holds = !!underlayOf(records, pinned);
  return step(
    t.layUnderMap,
    size && !holds ? t.pinsTooClose : t.checkFit,
    <PinMap records={{ ...records, attachments: [pinned] }} {...onMap} />,
    <>
      {pins.map(({ x, y, anchor }, place) => (
        <Button
          key={place}
          grow
          label={`${place + 1}: ${anchor ? anchorName(records, anchor, language) : t.spotOnMap}`}
          spokenLabel={t.changePlace(place + 1)}
          onPress={() => setAsked({ place, spot: { x, y } })}
        />
      ))}
      <Button
        {...main}
        icon={Check}
        label={controls.save}
        disabled={!entitled || !holds}
        onPress={save}
      />
    </>,
  );
}

export function PinScreen(props: TrenchScreenProps): ReactElement {
  const attachment = useSubject(props, props.records.attachments).record;
  if (!attachment) return <RecordGone />;
  return <PinForm key={attachment.id} records={props.records} attachment={attachment} />;
}

const styles = StyleSheet.create({
  // In large text the hint must leave room for the picture.
  hint: { flexGrow: 0, maxHeight: '30%' },
  main: { flexGrow: 1, flexBasis: 220 },
});
