import BetweenHorizontalEnd from 'lucide-react-native/icons/between-horizontal-end';
import GitBranch from 'lucide-react-native/icons/git-branch';
import Images from 'lucide-react-native/icons/images';
import Move from 'lucide-react-native/icons/move';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { editorTexts, photoTexts, tapeTexts } from '@/i18n/texts';
import type { Slot } from '@/trench/edits/points';
import { layoutOf } from '@/trench/layout';
import { lineName } from '@/trench/names';
import type { Point } from '@/trench/schema';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { usePhotoCapture } from '../../photos/usePhotoCapture';
import { useDeletion } from '../../shared/commands/useDeletion';
import { openPage } from '../../shared/navigation/routes';
import { readingsTo } from '../tape/correction';
import { FigureButton } from '../tape/FigureDock';
import { beginMove } from '../tasks/MoveDock';
import { useEditor } from '../useEditor';

/** Asks which stretch is meant where a branch leaves the point too. */
function InsertButton({ point }: { point: Point }): ReactElement {
  const { records, entitled, insertAt } = useEditor();
  const language = useLanguage();
  const t = editorTexts[language];
  const [asking, setAsking] = useState(false);
  const own: Slot = { at: 'after', pointId: point.id };
  const leaving = layoutOf(records).lines.filter(
    ({ line }) => line.id === point.lineId || line.parentPointId === point.id,
  );
  return (
    <>
      <Button
        icon={BetweenHorizontalEnd}
        label={t.insertAfter}
        disabled={!entitled}
        onPress={() => (leaving.length > 1 ? setAsking(true) : insertAt(own))}
      />
      {asking && (
        <Sheet title={t.insertWhere} onClose={() => setAsking(false)}>
          <View>
            {leaving.map(({ line, path }) => {
              const next = path[path.indexOf(point) + 1];
              return (
                <Row
                  key={line.id}
                  title={next ? t.between(point.name, next.name) : t.after(point.name)}
                  details={[lineName(line, language)]}
                  onPress={() =>
                    insertAt(line.id === point.lineId ? own : { at: 'start', lineId: line.id })
                  }
                />
              );
            })}
          </View>
        </Sheet>
      )}
    </>
  );
}

export function PointCommands({ point }: { point: Point }): ReactElement {
  const editor = useEditor();
  const { records } = editor;
  const t = useTexts(editorTexts);
  const libraryLabel = useTexts(photoTexts).chooseFromLibrary;
  const language = useLanguage();
  const remove = useDeletion(records);
  const { chooseFromLibrary, cameraAllowed } = usePhotoCapture(records);
  const [anchor, disabled] = [{ pointId: point.id }, !editor.entitled];
  const open = (page: 'ties' | 'find') => (): void =>
    openPage(records.trench.id, page, { point: point.id });
  return (
    <>
      {readingsTo(records, anchor).length > 0 && (
        <Button
          icon={Pencil}
          label={tapeTexts[language].correct(point.name)}
          disabled={disabled}
          onPress={() => editor.begin({ kind: 'correct', anchor, typed: {} })}
        />
      )}
      <Button
        icon={GitBranch}
        label={t.tool.branch[1]}
        disabled={disabled}
        onPress={() => editor.continueAt({ at: 'branch', pointId: point.id })}
      />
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
      <FigureButton anchor={anchor} />
      <InsertButton point={point} />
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
