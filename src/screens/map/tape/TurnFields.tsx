import type { ReactElement } from 'react';
import { tapeTexts } from '@/i18n/texts/tape';
import { tapeStart } from '@/trench/tape';
import { Choices, choicesOf } from '@/ui/Choices';
import { Notice } from '@/ui/Notice';
import { Across } from '@/ui/Stack';
import { TextField } from '@/ui/TextField';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { Half } from './Half';
import { LengthField } from './LengthField';
import { angleFault } from './readTape';
import type { TapeFieldsProps } from './TapeFieldsProps';

export function TurnFields({ editor, task, tried, set }: TapeFieldsProps): ReactElement {
  const t = useTexts(tapeTexts);
  const language = useLanguage();
  const start = tapeStart(editor.records, editor.slot);
  if (!start) return <Notice text={t.needsPoint} />;
  const { name } = start.from;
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
        {(task.turn === 'left' || task.turn === 'right') && (
          <Half>
            <TextField
              label={start.behind ? t.angle : t.angleFromNorth}
              keypad="decimal"
              unit="°"
              value={task.angle}
              error={tried ? angleFault(task.angle, language) : undefined}
              onChange={(angle) => set({ angle })}
            />
          </Half>
        )}
      </Across>
      <Choices
        label={start.behind ? t.turnAt(name) : t.directionFrom(name)}
        choices={choicesOf(start.behind ? t.turn : t.direction)}
        value={task.turn}
        onChange={(turn) => set({ turn })}
      />
    </>
  );
}
