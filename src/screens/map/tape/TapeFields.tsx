import { FlashList } from '@shopify/flash-list';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { tapeTexts } from '@/i18n/texts';
import { anchorName } from '@/trench/names';
import { wallName } from '@/trench/planWording';
import { isSame } from '@/trench/readings';
import type { Anchor } from '@/trench/schema';
import type { Wall } from '@/trench/taped';
import { Button } from '@/ui/Button';
import { Choices, choicesOf } from '@/ui/Choices';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Across } from '@/ui/Stack';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { useEditor } from '../useEditor';
import { AngleField, Half, LengthField } from './fields';
import { anchorsOf, markOf, reversed, wallsOf, withPlace } from './places';
import type { TapeForm, TapeTask } from './readTape';

interface Props {
  form: TapeForm;
  tried: boolean;
  set(changes: Partial<TapeTask>): void;
}

interface PickerProps<Place> {
  value: Place;
  among(): Place[];
  nameOf(place: Place): string;
  onChange(place: Place): void;
}

/** Names what is measured from, and lists the rest. A tap on the map chooses too. */
function PlacePicker<Place>({ value, among, nameOf, onChange }: PickerProps<Place>): ReactElement {
  const t = useTexts(tapeTexts);
  const [listing, setListing] = useState(false);
  return (
    <>
      <Button
        grow
        kind="choice"
        layout="stacked"
        icon={ChevronDown}
        label={nameOf(value)}
        spokenLabel={t.changePlace(nameOf(value))}
        onPress={() => setListing(true)}
      />
      {listing && (
        <Sheet list title={t.measureFrom} onClose={() => setListing(false)}>
          <FlashList
            data={among()}
            renderItem={({ item }) => (
              <Row
                inset
                title={nameOf(item)}
                selected={nameOf(item) === nameOf(value)}
                onPress={() => {
                  setListing(false);
                  onChange(item);
                }}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}

function SideChoice({ form, set, from, toward }: Omit<Props, 'tried'> & Wall): ReactElement {
  const { records } = useEditor();
  const language = useLanguage();
  const t = tapeTexts[language];
  return (
    <Choices
      label={t.sideOf(markOf(records, from, language), markOf(records, toward, language))}
      choices={choicesOf(t.side)}
      value={form.side}
      onChange={(side) => set({ side })}
    />
  );
}

function WallPicker({ form, set, wall }: Omit<Props, 'tried'> & { wall: Wall }): ReactElement {
  const { records } = useEditor();
  const language = useLanguage();
  return (
    <PlacePicker
      value={wall}
      among={() => wallsOf(records, form.task.to)}
      nameOf={(each) => wallName(records, each, language)}
      onChange={(chosen) => set({ wall: chosen })}
    />
  );
}

export function DistanceFields({ form, tried, set }: Props): ReactElement {
  const { records, places: last } = useEditor();
  const { task, places } = form;
  const { to } = task;
  const language = useLanguage();
  const t = tapeTexts[language];
  if (places.length < (to ? 1 : 2)) return <Notice text={to ? t.needsPlace : t.needsPlaces} />;
  const nameOf = (anchor: Anchor): string => anchorName(records, anchor, language);
  const marks = places.map((place) => markOf(records, place, language));
  const isBlank = !(task.first.length + task.second.length).trim();
  return (
    <>
      <Across>
        {places.map((place, i) => {
          const row = i ? 'second' : 'first';
          return (
            <Half key={row}>
              <PlacePicker
                value={place}
                among={() => anchorsOf(records).filter((other) => !to || !isSame(other, to))}
                nameOf={nameOf}
                onChange={(from) => set(withPlace(task, places, row, from))}
              />
              <LengthField
                // The first time, the map must be seen, and a keyboard would cover it.
                autoFocus={i === 0 && !!last}
                label={t.distanceFrom(marks[0] === marks[1] ? nameOf(place) : marks[i]!)}
                tried={tried}
                mayBeBlank={!!to && (i === 1 || !isBlank)}
                value={task[row].length}
                onChange={(length) => set({ [row]: { from: place, length } })}
              />
            </Half>
          );
        })}
      </Across>
      {!to && <SideChoice form={form} set={set} from={places[0]!} toward={places[1]!} />}
    </>
  );
}

export function WallFields({ form, tried, set }: Props): ReactElement {
  const { records } = useEditor();
  const { task, wall } = form;
  const language = useLanguage();
  const t = tapeTexts[language];
  if (!wall) return <Notice text={t.needsWall} />;
  return (
    <>
      <Across>
        <WallPicker form={form} set={set} wall={wall} />
        <Button
          kind="quiet"
          layout="stacked"
          icon={ArrowLeftRight}
          label={t.fromOtherEnd(markOf(records, wall.toward, language))}
          onPress={() => set({ wall: reversed(wall), side: undefined })}
        />
      </Across>
      <Across>
        <Half>
          <LengthField
            mayBeZero
            label={t.alongFrom(markOf(records, wall.from, language))}
            tried={tried}
            value={task.along}
            onChange={(along) => set({ wall, along })}
          />
        </Half>
        <Half>
          <LengthField
            mayBeBlank
            mayBeZero
            label={t.squareOff}
            tried={tried}
            value={task.out}
            onChange={(out) => set({ wall, out })}
          />
        </Half>
      </Across>
      {form.isOpen && <SideChoice form={form} set={set} {...wall} />}
    </>
  );
}

export function TurnFields({ form, tried, set }: Props): ReactElement {
  const { records } = useEditor();
  const { task, start, wall, way } = form;
  const language = useLanguage();
  const t = tapeTexts[language];
  if (!start) return <Notice text={t.needsPoint} />;
  const { name } = start.from;
  const isTurned = way === 'compass' && (task.turn === 'left' || task.turn === 'right');
  const along = (end: Anchor): string => t.alongToward(markOf(records, end, language));
  return (
    <>
      <Across>
        <Half>
          <LengthField
            label={t.distanceFrom(name)}
            tried={tried}
            value={task.length}
            onChange={(length) => set({ length })}
          />
        </Half>
        {isTurned && (
          <Half>
            <AngleField
              label={start.behind ? t.angle : t.angleFromNorth}
              tried={tried}
              value={task.angle}
              onChange={(angle) => set({ angle })}
            />
          </Half>
        )}
        {wall && way !== 'compass' && (
          <Half>
            <WallPicker form={form} set={set} wall={wall} />
          </Half>
        )}
      </Across>
      {wall && (
        <Choices
          label={t.directionFrom(name)}
          choices={choicesOf({
            out: t.squareOut,
            along: along(wall.toward),
            back: along(wall.from),
            compass: t.byCompass,
          })}
          value={way}
          onChange={(chosen) => set({ way: chosen })}
        />
      )}
      {wall && way === 'out' && form.isOpen && <SideChoice form={form} set={set} {...wall} />}
      {way === 'compass' && (
        <Choices
          label={start.behind ? t.turnAt(name) : wall ? t.compass : t.directionFrom(name)}
          choices={choicesOf(start.behind ? t.turn : t.direction)}
          value={task.turn}
          onChange={(turn) => set({ turn })}
        />
      )}
    </>
  );
}
