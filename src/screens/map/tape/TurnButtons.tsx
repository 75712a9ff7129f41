import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { tapeTexts } from '@/i18n/texts/tape';
import { Button } from '@/ui/Button';
import { useTexts } from '@/ui/useTexts';
import { ToolRow } from '../controls/tools';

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
