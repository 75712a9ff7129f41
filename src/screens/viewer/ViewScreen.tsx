import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { PDF_TYPE } from '@/actions/attachments';
import { shareFile } from '@/device/share';
import { safeName } from '@/exchange/fileName';
import { photoTexts, terms } from '@/i18n/texts';
import { pointName } from '@/trench/names';
import type { Attachment, Photo } from '@/trench/schema';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { useTexts } from '@/ui/useTexts';
import { useAction } from '../shared/commands/useAction';
import { useSubject } from '../shared/forms/useSubject';
import { RecordGone } from '../shared/navigation/Gone';
import { goBack, trenchPath } from '../shared/navigation/routes';
import type { TrenchScreenProps } from '../shared/navigation/trenchRoute';
import { AttachedPdf } from './AttachedPdf';
import { ZoomablePicture } from './ZoomablePicture';

/** A photo or an attachment over the whole screen, with a way to hand its file to another app. */
export function ViewScreen(props: TrenchScreenProps): ReactElement {
  const { records } = props;
  const [t, { appName }] = [useTexts(photoTexts), useTexts(terms)];
  const { run } = useAction();
  const files = [...records.photos, ...records.attachments];
  const { record } = useSubject<Photo | Attachment>(props, files);
  if (!record) return <RecordGone />;

  const { filePath, trenchId } = record;
  const isPhoto = 'pointId' in record;
  const title = isPhoto ? t.photoAt(pointName(records, record.pointId)) : record.title;
  const mimeType = isPhoto ? 'image/jpeg' : record.mimeType;
  const fileName = (safeName(title) || appName) + filePath.slice(filePath.lastIndexOf('.'));
  const share = (): unknown => run(() => shareFile(filePath, { fileName, mimeType }));
  return (
    <Screen
      title={title}
      onBack={() => goBack(trenchPath(trenchId, isPhoto ? 'photos' : 'attachments'))}
      body="fill"
      footer={<Button kind="main" icon={Share} label={t.share} onPress={share} />}
    >
      {record.damaged && <Notice text={t.cameDamaged} />}
      {mimeType === PDF_TYPE ? (
        <AttachedPdf path={filePath} label={title} />
      ) : (
        <ZoomablePicture
          filePath={filePath}
          label={(isPhoto && record.caption) || title}
          marks={isPhoto ? record.marks : undefined}
        />
      )}
    </Screen>
  );
}
