import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { editorTexts } from '@/i18n/texts';
import { readingsNaming } from '@/trench/fit/figures';
import { areaName, cornerLetter } from '@/trench/names';
import type { Area } from '@/trench/schema';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Across } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { useDeletion } from '../../shared/commands/useDeletion';
import { openPage } from '../../shared/navigation/routes';
import { FigureButton } from '../tape/FigureDock';
import { beginMove } from '../tasks/MoveDock';
import { useEditor } from '../useEditor';
import { Readings } from './Readings';
import { SelectionDock } from './SelectionDock';

export function AreaDock({ area, roomy }: { area: Area; roomy: boolean }): ReactElement {
  const editor = useEditor();
  const t = useTexts(editorTexts);
  const remove = useDeletion(editor.records);
  const name = areaName(area, useLanguage());
  const anchor = { areaId: area.id, corner: 0 };
  return (
    <SelectionDock roomy={roomy} title={name}>
      {!!area.note && <Text>{area.note}</Text>}
      <Button
        icon={Pencil}
        label={t.editArea}
        disabled={!editor.entitled}
        onPress={() => openPage(area.trenchId, 'area', { record: area.id })}
      />
      <Field label={t.moveCorners}>
        <Across>
          {area.corners.map((_, corner) => (
            <Button
              key={corner}
              grow
              kind="choice"
              label={cornerLetter(corner)}
              spokenLabel={t.editCorner(cornerLetter(corner))}
              onPress={() => beginMove(editor, { areaId: area.id, corner })}
            />
          ))}
        </Across>
      </Field>
      <FigureButton anchor={anchor} />
      <Readings anchor={anchor} readings={readingsNaming(editor.records, area.id)} />
      <Button
        kind="danger"
        icon={Trash}
        label={t.deleteArea}
        onPress={() => remove('areas', area.id, name)}
      />
    </SelectionDock>
  );
}
