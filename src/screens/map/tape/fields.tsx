import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { parseMeasure } from '@/i18n/parseDecimal';
import { tapeTexts } from '@/i18n/texts';
import { limits } from '@/trench/limits';
import { Button } from '@/ui/Button';
import { Stack } from '@/ui/Stack';
import { TextField, type TextFieldProps } from '@/ui/TextField';
import { useTexts } from '@/ui/useTexts';
import { ToolRow } from '../controls/tools';
import { angleOf, lengthOf, offsetOf } from './typedTape';

/** One of two columns in a row. Side by side, a tape form leaves room for its preview. */
export function Half({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack gap="xs" style={styles.half}>
      {children}
    </Stack>
  );
}

interface TypedProps extends TextFieldProps {
  /** A fault is shown only once saving has been tried. */
  tried: boolean;
}

interface LengthProps extends TypedProps {
  mayBeBlank?: boolean;
  mayBeZero?: boolean;
}

export function LengthField({ tried, mayBeBlank, mayBeZero, ...field }: LengthProps): ReactElement {
  const t = useTexts(tapeTexts);
  const { value } = field;
  const isSound =
    (mayBeBlank && !value.trim()) || (mayBeZero ? offsetOf : lengthOf)(value) !== undefined;
  const range = (mayBeZero ? t.offsetRange : t.lengthRange)(limits.tapeM);
  const fault = parseMeasure(value, 'm') ? range : t.notALength;
  return (
    <TextField keypad="decimal" unit="m" error={tried && !isSound ? fault : undefined} {...field} />
  );
}

export function AngleField({ tried, ...field }: TypedProps): ReactElement {
  const { angleRange } = useTexts(tapeTexts);
  const error = tried && angleOf(field.value) === undefined ? angleRange : undefined;
  return <TextField keypad="decimal" unit="°" error={error} {...field} />;
}

/** Clockwise is positive. */
export function TurnButtons({ onTurn }: { onTurn(degrees: number): void }): ReactElement {
  const t = useTexts(tapeTexts);
  return (
    <ToolRow>
      {[-15, -2, 2, 15].map((degrees) => (
        <Button
          key={degrees}
          grow
          repeats
          kind="quiet"
          layout="stacked"
          icon={degrees < 0 ? RotateCcw : RotateCw}
          label={`${Math.abs(degrees)}°`}
          spokenLabel={degrees < 0 ? t.turnLeft(-degrees) : t.turnRight(degrees)}
          onPress={() => onTurn(degrees)}
        />
      ))}
    </ToolRow>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexShrink: 1, flexBasis: 140 } });
