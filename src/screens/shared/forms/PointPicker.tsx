import { FlashList } from '@shopify/flash-list';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { controlTexts } from '@/i18n/texts';
import { laidLine, layoutOf } from '@/trench/layout';
import { lineName, nameInTrench } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import type { Point } from '@/trench/schema';
import { Button, IconButton } from '@/ui/Button';
import { Field, type FieldProps } from '@/ui/Field';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Across } from '@/ui/Stack';
import { useLanguage, useTexts } from '@/ui/useTexts';

interface Props extends FieldProps {
  records: TrenchRecords;
  /** The points to choose from, if not all. */
  among?: readonly Point[];
  value: string | undefined;
  onChange(pointId: string): void;
}

/** Steps to the point before or after, or opens the whole list. */
export function PointPicker(props: Props): ReactElement {
  const { records, label, onChange } = props;
  const among = props.among ?? layoutOf(records).points;
  const t = useTexts(controlTexts);
  const language = useLanguage();
  const [listing, setListing] = useState(false);
  const index = among.findIndex(({ id }) => id === props.value);
  const [previous, name, next] = [among[index - 1], among[index]?.name, among[index + 1]];

  const describe = (point: Point): string[] => [
    lineName(laidLine(records, point.lineId)!.line, language),
    ...records.pointInstallations
      .filter(({ pointId }) => pointId === point.id)
      .map((part) => nameInTrench(records, part, language)),
  ];

  return (
    <Field
      label={label}
      hint={props.hint}
      error={props.error && (name ? props.error : t.problem.choose)}
    >
      <Across role="group" aria-label={label} style={styles.steps}>
        <IconButton
          repeats
          icon={ChevronLeft}
          label={t.previousPoint}
          disabled={!previous}
          onPress={() => previous && onChange(previous.id)}
        />
        <Button
          kind="choice"
          style={styles.point}
          label={name ?? t.choosePoint}
          spokenLabel={`${label}: ${name ?? t.choosePoint}`}
          onPress={() => setListing(true)}
        />
        <IconButton
          repeats
          icon={ChevronRight}
          label={t.nextPoint}
          disabled={!next}
          onPress={() => next && onChange(next.id)}
        />
      </Across>
      {listing && (
        <Sheet list title={t.choosePoint} onClose={() => setListing(false)}>
          <FlashList
            data={among}
            keyExtractor={(point) => point.id}
            renderItem={({ item }) => (
              <Row
                inset
                title={item.name}
                details={[describe(item).join(' · ')]}
                selected={item.id === props.value}
                onPress={() => {
                  setListing(false);
                  onChange(item.id);
                }}
              />
            )}
          />
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ steps: { flexWrap: 'nowrap' }, point: { flex: 1 } });
