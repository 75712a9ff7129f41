import BetweenHorizontalEnd from 'lucide-react-native/icons/between-horizontal-end';
import Images from 'lucide-react-native/icons/images';
import Move from 'lucide-react-native/icons/move';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { editorTexts } from '@/i18n/texts/editor';
import { photoTexts } from '@/i18n/texts/photos';
import { tapeTexts } from '@/i18n/texts/tape';
import { figureOf } from '@/trench/edits/figure';
import type { Point } from '@/trench/schema';
import { Button } from '@/ui/Button';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { usePhotoCapture } from '../../photos/usePhotoCapture';
import { openPage } from '../../shared/routes';
import { useDeletion } from '../../shared/useDeletion';
import { correctionOf } from '../tape/correction';
import { FigureButton } from '../tape/FigureButton';
import { beginMove } from '../tasks/beginMove';
import { useEditor } from '../useEditor';

export function PointCommands({ point }: { point: Point }): ReactElement {
  const editor = useEditor();
  const { records } = editor;
  const t = useTexts(editorTexts);
  const libraryLabel = useTexts(photoTexts).chooseFromLibrary;
  const language = useLanguage();
  const correction = correctionOf(records, point, language);
  const remove = useDeletion(records);
  const { chooseFromLibrary, cameraAllowed } = usePhotoCapture(records);
  const [anchor, disabled] = [{ pointId: point.id }, !editor.entitled];
  const open = (page: 'ties' | 'find') => (): void =>
    openPage(records.trench.id, page, { point: point.id });
  return (
    <>
      {correction && (
        <Button
          icon={Pencil}
          label={tapeTexts[language].correct(point.name)}
          disabled={disabled}
          onPress={() => editor.begin(correction)}
        />
      )}
      <Button icon={Ruler} label={t.addTie} disabled={disabled} onPress={open('ties')} />
      {cameraAllowed && (
        <Button
          icon={Images}
          label={libraryLabel}
          disabled={disabled}
          onPress={() => chooseFromLibrary(point.id)}
        />
      )}
      <Button
        icon={Move}
        label={t.moveToCrosshair}
        disabled={disabled}
        onPress={() => beginMove(editor, anchor)}
      />
      {figureOf(records, point.id).size > 1 && <FigureButton anchor={anchor} />}
      <Button
        icon={BetweenHorizontalEnd}
        label={t.insertAfter}
        disabled={disabled}
        onPress={() => editor.insertAt({ at: 'after', pointId: point.id })}
      />
      <Button icon={Navigation} label={t.find} onPress={open('find')} />
      <Button
        kind="danger"
        icon={Trash}
        label={t.deletePoint}
        onPress={() => remove('points', point.id, point.name)}
      />
    </>
  );
}
