import FileSearch from 'lucide-react-native/icons/file-search';
import { useState, type ReactElement } from 'react';
import * as z from 'zod';
import { editAttachment } from '@/actions/attachments';
import { attachmentTexts } from '@/i18n/texts/attachments';

import { terms } from '@/i18n/texts/terms';
import type { TrenchRecords } from '@/trench/records';
import { attachmentSchema, type Attachment } from '@/trench/schema';
import { Button } from '@/ui/Button';
import { Choices, choicesOf } from '@/ui/Choices';
import { TextField } from '@/ui/TextField';
import { useLanguage } from '@/ui/useTexts';
import { FormScreen } from '../shared/FormScreen';
import { RecordGone } from '../shared/RecordGone';
import { trenchPath } from '../shared/routes';
import type { TrenchScreenProps } from '../shared/trenchRoute';
import { typedText } from '../shared/typed';
import { useCore } from '../shared/useCore';
import { draftOf, useDraftForm } from '../shared/useDraftForm';
import { useSubject } from '../shared/useSubject';
import { AttachmentViewer } from './AttachmentViewer';
import { describeFile } from './describeFile';

const schema = z.object({
  kind: attachmentSchema.shape.kind,
  title: typedText(attachmentSchema.shape.title),
});

function AttachmentForm(props: { records: TrenchRecords; attachment: Attachment }): ReactElement {
  const { records, attachment } = props;
  const core = useCore();
  const language = useLanguage();
  const [t, { field, attachmentKind }] = [attachmentTexts[language], terms[language]];
  const [opened, setOpened] = useState(false);
  const { id, trenchId, kind, title } = attachment;
  const form = useDraftForm({
    ...draftOf(records.trench, title, 'attachment', { record: id }),
    initial: { kind, title },
    schema,
  });

  return (
    <FormScreen
      title={t.attachment}
      records={records}
      form={form}
      save={(details) => editAttachment(core, trenchId, { id, ...details })}
      deletable={{ table: 'attachments', id, name: t.quoted(title) }}
      parentPath={trenchPath(trenchId, 'attachments')}
    >
      <TextField label={field.title} {...form.field('title')} />
      <Choices
        list
        label={field.kind}
        choices={choicesOf(attachmentKind)}
        {...form.field('kind')}
      />
      <Button
        icon={FileSearch}
        label={`${t.open} (${describeFile(attachment, language)})`}
        onPress={() => setOpened(true)}
      />
      {opened && <AttachmentViewer attachment={attachment} onClose={() => setOpened(false)} />}
    </FormScreen>
  );
}

export function AttachmentScreen(props: TrenchScreenProps): ReactElement {
  const { records } = props;
  const attachment = useSubject(props, records.attachments).record;
  if (!attachment) return <RecordGone {...props} />;
  return <AttachmentForm key={attachment.id} records={records} attachment={attachment} />;
}
