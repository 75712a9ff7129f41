import { FlashList } from '@shopify/flash-list';
import sortBy from 'lodash/sortBy';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Picks, PlacedGroup, PlacedRow } from '@/exchange/points/placing';
import { formatNumber, joined } from '@/i18n/format';
import { formatAccuracy } from '@/i18n/formatAccuracy';
import { importPointTexts, terms } from '@/i18n/texts';
import { distanceM } from '@/trench/geometry';
import { pointName } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import { Button } from '@/ui/Button';
import { Checkbox, Choices, choicesOf } from '@/ui/Choices';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { useLanguage } from '@/ui/useTexts';

interface Props {
  records: TrenchRecords;
  groups: readonly PlacedGroup[];
  picks: Picks;
  onPick(picks: Picks): void;
}

/** A group's heading, or one of its rows. */
interface Item {
  group: PlacedGroup;
  row?: PlacedRow;
  number: number;
}

function withRowsTaken(picks: Picks, rows: readonly PlacedRow[], taken: boolean): Picks {
  const [leftOut, sameAs] = [new Set(picks.leftOut), new Map(picks.sameAs)];
  for (const row of rows) {
    if (taken) leftOut.delete(row);
    else leftOut.add(row);
    sameAs.delete(row);
  }
  return { ...picks, leftOut, sameAs };
}

/** The recorded points that no other row has been given to, the nearest first. */
function MatchSheet(
  props: Props & { row: PlacedRow; name: string; onClose(): void },
): ReactElement {
  const { records, picks, row, onPick, onClose } = props;
  const language = useLanguage();
  const t = importPointTexts[language];
  const given = new Set(picks.sameAs.values());
  const free = records.points.filter(({ id }) => !given.has(id) || id === picks.sameAs.get(row));
  function choose(pointId: string | undefined): void {
    const next = withRowsTaken(picks, [row], true);
    onClose();
    onPick(pointId ? { ...next, sameAs: new Map(next.sameAs).set(row, pointId) } : next);
  }
  return (
    <Sheet list title={t.matchTitle(props.name)} onClose={onClose}>
      <FlashList
        data={sortBy(free, (point) => distanceM(point, row))}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          picks.sameAs.has(row) ? (
            <Row inset title={t.newPoint} onPress={() => choose(undefined)} />
          ) : (
            <Text variant="small" tone="pencil" style={styles.hint}>
              {t.matchHint}
            </Text>
          )
        }
        renderItem={({ item }) => (
          <Row
            inset
            title={item.name}
            figure={`${formatNumber(distanceM(item, row), language, 1)} m`}
            selected={item.id === picks.sameAs.get(row)}
            onPress={() => choose(item.id)}
          />
        )}
      />
    </Sheet>
  );
}

export function ImportList({ header, ...props }: Props & { header: ReactElement }): ReactElement {
  const { records, groups, picks, onPick } = props;
  const language = useLanguage();
  const t = importPointTexts[language];
  const [opened, setOpened] = useState<Item>();
  const close = (): void => setOpened(undefined);
  const items = groups.flatMap((group): Item[] => [
    { group, number: 0 },
    ...group.rows.map((row, i) => ({ group, row, number: i + 1 })),
  ]);
  const titleOf = ({ group, row, number }: Item): string =>
    row ? (row.name ?? t.unnamed(number)) : group.label || t.kind[group.kind];
  const takenIn = ({ rows }: PlacedGroup): number =>
    rows.filter((row) => !picks.leftOut.has(row)).length;
  const roleOf = (group: PlacedGroup): PlacedGroup['role'] => picks.roles.get(group) ?? group.role;

  function draw(item: Item): ReactElement {
    const { group, row } = item;
    if (!row) {
      const details = [
        `${terms[language].count.points(takenIn(group))} · ${t.role[roleOf(group)]}`,
      ];
      return <Row inset title={titleOf(item)} details={details} onPress={() => setOpened(item)} />;
    }
    const { code, heightM, accuracyM } = row;
    const facts = [
      code,
      heightM !== undefined && `${formatNumber(heightM, language)}\u00a0m`,
      accuracyM && formatAccuracy(accuracyM, language),
    ];
    const match = pointName(records, picks.sameAs.get(row));
    return (
      <View style={styles.row}>
        <View style={styles.fill}>
          <Checkbox
            label={joined([titleOf(item), ...facts], ' · ')}
            value={!picks.leftOut.has(row)}
            onChange={(taken) => onPick(withRowsTaken(picks, [row], taken))}
          />
        </View>
        {records.points.length > 0 && (
          <Button
            kind="choice"
            layout="stacked"
            label={match ? t.matched(match) : t.match}
            spokenLabel={match ? `${titleOf(item)} ${t.matched(match)}` : t.matchOf(titleOf(item))}
            selected={match ? true : undefined}
            style={styles.match}
            onPress={() => setOpened(item)}
          />
        )}
      </View>
    );
  }

  function groupSheet(group: PlacedGroup, title: string): ReactElement {
    const anyTaken = takenIn(group) > 0;
    const closeWith = (next: Picks): void => {
      close();
      onPick(next);
    };
    return (
      <Sheet title={title} onClose={close}>
        <Choices
          list
          label={t.becomes}
          choices={choicesOf(t.role)}
          value={roleOf(group)}
          onChange={(role) => closeWith({ ...picks, roles: new Map(picks.roles).set(group, role) })}
        />
        <Button
          label={anyTaken ? t.leaveAllOut : t.takeAll}
          onPress={() => closeWith(withRowsTaken(picks, group.rows, !anyTaken))}
        />
      </Sheet>
    );
  }

  return (
    <>
      <FlashList
        data={items}
        getItemType={({ row }) => (row ? 'row' : 'group')}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => draw(item)}
      />
      {opened?.row && (
        <MatchSheet {...props} row={opened.row} name={titleOf(opened)} onClose={close} />
      )}
      {opened && !opened.row && groupSheet(opened.group, titleOf(opened))}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.l },
  row: { flexDirection: 'row', gap: space.s, paddingHorizontal: space.l, paddingTop: space.s },
  fill: { flex: 1 },
  match: { width: 96 },
  hint: { padding: space.l, paddingBottom: 0 },
});
