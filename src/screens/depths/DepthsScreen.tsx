import Ruler from 'lucide-react-native/icons/ruler';
import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formTexts, terms } from '@/i18n/texts';
import { depthTable, type DepthColumn, type DepthTableRow } from '@/trench/depths';
import { pipeCode } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import type { Depth } from '@/trench/schema';
import { depthBasis, describeDepth } from '@/trench/wording';
import { List } from '@/ui/List';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { useTextScale } from '@/ui/textScale';
import { colour, size, space } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';
import { useLanguage } from '@/ui/useTexts';
import { PipeSwatch } from '../installations/PipeName';
import { openPage } from '../shared/navigation/routes';
import { SectionScreen } from '../shared/navigation/SectionScreen';
import type { TrenchScreenProps } from '../shared/navigation/trenchRoute';

const [POINT_DP, COLUMN_DP] = [64, 74];

function Head(props: { records: TrenchRecords; columns: DepthColumn[] }): ReactElement {
  const { records, columns } = props;
  const language = useLanguage();
  const { field, measuredFrom } = terms[language];
  const [surface, other] = uniq(columns.map(({ way }) => way.measuredFrom ?? 'unsaid'));
  const common = other || surface === 'unsaid' ? undefined : surface;
  const width = POINT_DP * useTextScale();
  return (
    <View style={styles.head}>
      {common && (
        <Text variant="small" tone="pencil" style={styles.caption}>
          {`${field.measuredFrom}: ${measuredFrom[common]}`}
        </Text>
      )}
      <View style={styles.cells}>
        <View style={{ width }} />
        {columns.map(({ key, pipe, way }) => (
          <View key={key} accessible style={styles.column}>
            {pipe && <PipeSwatch type={pipe.type} />}
            {pipe && (
              <Text variant="label" style={styles.centred}>
                {pipeCode(records, pipe, language)}
              </Text>
            )}
            <Text variant="small" tone="pencil" style={styles.centred}>
              {depthBasis(common ? { reference: way.reference } : way, language)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function PointRow(props: DepthTableRow & { records: TrenchRecords }): ReactElement {
  const { records, point, cells, toParts } = props;
  const language = useLanguage();
  const width = POINT_DP * useTextScale();
  const notes = uniq([...cells.flat(), ...toParts].flatMap(({ note }) => note || []));

  function figure(depth: Depth): ReactElement {
    const way = describeDepth(records, depth, language);
    return (
      <Touch
        key={depth.id}
        aria-label={`${point.name} ${depth.depthCm} cm, ${way}`}
        style={depth.partId ? styles.part : styles.figure}
        onPress={() => openPage(records.trench.id, 'depth', { record: depth.id })}
      >
        <Text variant="figure" tone="blue" style={styles.unbroken}>
          {depth.depthCm}
          <Text variant="small" tone="pencil">
            {' cm'}
          </Text>
        </Text>
        {!!depth.partId && <Text variant="small">{way}</Text>}
      </Touch>
    );
  }

  return (
    <View style={styles.row}>
      <View style={[styles.point, { width }]}>
        <Tag label={point.name} />
      </View>
      <View style={styles.fill}>
        {cells.some(({ length }) => length > 0) && (
          <View style={styles.cells}>
            {cells.map((depths, column) => (
              <View key={column} style={styles.cell}>
                {depths.map(figure)}
              </View>
            ))}
          </View>
        )}
        {toParts.map(figure)}
        {notes.map((note) => (
          <Text key={note} variant="small" tone="pencil" style={styles.note}>
            {note}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** A table of points by pipes, which scrolls sideways when they are many. */
export function DepthsScreen({ records }: TrenchScreenProps): ReactElement {
  const { trench } = records;
  const language = useLanguage();
  const t = formTexts[language].depth;
  const { columns, rows } = depthTable(records);
  // With a width of its own, a long note wraps where it would otherwise widen the table.
  const width = (POINT_DP + columns.length * COLUMN_DP) * useTextScale();
  return (
    <SectionScreen
      trench={trench}
      title={terms[language].section.depths}
      body="fill"
      add={{ label: t.add, onPress: () => openPage(trench.id, 'depth') }}
    >
      <ScrollView horizontal contentContainerStyle={styles.grow}>
        <View style={[styles.grow, { width }]}>
          {columns.length > 0 && <Head records={records} columns={columns} />}
          <List
            rows={rows.map((row) => ({ ...row, id: row.point.id }))}
            row={(row) => <PointRow records={records} {...row} />}
            empty={{ icon: Ruler, title: t.none, text: t.noneHint }}
          />
        </View>
      </ScrollView>
    </SectionScreen>
  );
}

const rule = { borderColor: colour.rule, borderBottomWidth: size.rule };

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  fill: { flex: 1 },
  head: { ...rule, backgroundColor: colour.wash, paddingVertical: space.s, gap: space.s },
  caption: { paddingHorizontal: space.m },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centred: { textAlign: 'center', maxWidth: '100%' },
  row: { ...rule, flexDirection: 'row' },
  point: { padding: space.s, justifyContent: 'center' },
  cells: { flexDirection: 'row' },
  cell: { flex: 1, borderLeftWidth: size.rule, borderColor: colour.rule },
  figure: { alignItems: 'center', justifyContent: 'center' },
  unbroken: { flexShrink: 0 },
  part: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingHorizontal: space.m },
  note: { paddingHorizontal: space.m, paddingBottom: space.s },
});
