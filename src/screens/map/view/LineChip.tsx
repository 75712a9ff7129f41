import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactElement } from 'react';
import type { Language } from '@/i18n/language';
import { editorTexts } from '@/i18n/texts/editor';
import { terms } from '@/i18n/texts/terms';
import { mainLineEnd } from '@/trench/edits/points';
import { lineName, pointName } from '@/trench/names';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { useLanguage } from '@/ui/useTexts';
import { LinesAndAreas } from '../sheets/LinesAndAreas';
import { lineOfSlot } from '@/actions/nextPoint';
import { useEditor, type Editor } from '../useEditor';
import { Chip, OnMap } from './Chip';

function slotName({ records, slot }: Editor, language: Language): string {
  const t = editorTexts[language];
  if ('pointId' in slot) {
    return (slot.at === 'branch' ? t.newBranch : t.after)(pointName(records, slot.pointId));
  }
  const name = lineName(lineOfSlot(records, slot)!.line, language);
  return slot.at === 'start' ? t.atStart(name) : name;
}

/** Says where the next point goes, and leads back to the main line in one tap. */
export function LineChip({ compact }: { compact: boolean }): ReactElement {
  const editor = useEditor();
  const { records, slot } = editor;
  const language = useLanguage();
  const t = editorTexts[language];
  const [listing, setListing] = useState(false);
  const close = (): void => setListing(false);
  const elsewhere = slot.at !== 'end' || lineOfSlot(records, slot)?.line.kind !== 'main';
  return (
    <>
      <Chip
        icon={Route}
        label={t.nextPoint}
        value={slotName(editor, language)}
        marked={elsewhere}
        onPress={() => setListing(true)}
      />
      {elsewhere && !compact && (
        <OnMap>
          <Button
            icon={CornerUpLeft}
            layout="stacked"
            label={terms[language].lineKind.main}
            spokenLabel={t.toMain}
            onPress={() => editor.continueAt(mainLineEnd(records))}
          />
        </OnMap>
      )}
      {listing && (
        <Sheet title={t.linesAndAreas} onClose={close}>
          <LinesAndAreas onDone={close} />
        </Sheet>
      )}
    </>
  );
}
