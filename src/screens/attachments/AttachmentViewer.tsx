import type { ReactElement } from 'react';
import { PDF_TYPE } from '@/actions/attachments';
import type { Attachment } from '@/trench/schema';
import { FileViewer } from '../photos/FileViewer';
import { ZoomablePicture } from '../photos/ZoomablePicture';
import { AttachedPdf } from './AttachedPdf';

export function AttachmentViewer(props: { attachment: Attachment; onClose(): void }): ReactElement {
  const { title, filePath, mimeType } = props.attachment;
  return (
    <FileViewer title={title} filePath={filePath} mimeType={mimeType} onClose={props.onClose}>
      {mimeType === PDF_TYPE ? (
        <AttachedPdf path={filePath} label={title} />
      ) : (
        <ZoomablePicture filePath={filePath} label={title} />
      )}
    </FileViewer>
  );
}
