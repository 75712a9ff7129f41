import FileSearch from 'lucide-react-native/icons/file-search';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import type { ReactElement } from 'react';
import * as z from 'zod';
import { editAttachment, PDF_TYPE, pinAttachment, withdrawAttachment } from '@/actions/attachments';
import { attachmentTexts, photoTexts, terms } from '@/i18n/texts';
import type { TrenchRecords } from '@/trench/records';
import { attachmentSchema, type Attachment } from '@/trench/schema';
import { Button } from '@/ui/Button';
import { Choices, choicesOf } from '@/ui/Choices';
import { tell } from '@/ui/messages';
import { Notice } from '@/ui/Notice';
import { Stack } from '@/ui/Stack';
import { TextField } from '@/ui/TextField';
import { useLanguage } from '@/ui/useTexts';
import { useRecording } from '../shared/commands/useRecording';
import { FormScreen } from '../shared/forms/FormScreen';
import { typedText } from '../shared/forms/typed';
import { draftOf, useDraftForm } from '../shared/forms/useDraftForm';
import { useSubject } from '../shared/forms/useSubject';
import { RecordGone } from '../shared/navigation/Gone';
import { openPage, trenchPath } from '../shared/navigation/routes';
import type { TrenchScreenProps } from '../shared/navigation/trenchRoute';
import { useCore } from '../shared/state/useCore';
import { describeFile } from './describeFile';

const schema = z.object({
  kind: attachmentSchema.shape.kind,
  title: typedText(attachmentSchema.shape.title),
});

interface Props {
  records: TrenchRecords;
  attachment: Attachment;
}

/** The way to lay a picture under the map. A PDF has to be made a picture first. */
function Pinning({ records, attachment, onPin }: Props & { onPin(): Promise<void> }): ReactElement {
  const core = useCore();
  const t = attachmentTexts[useLanguage()];
  const { entitled, record } = useRecording(records);
  const { id, trenchId, underlay } = attachment;
  const unpin = (): Promise<unknown> => pinAttachment(core, trenchId, { id, underlay: undefined });
  if (attachment.mimeType === PDF_TYPE) {
    return <Button icon={Pin} label={t.layUnderMap} onPress={() => tell(t.pictureOfPdf)} />;
  }
  return (
    <>
      <Button
        icon={Pin}
        label={underlay ? t.changePins : t.layUnderMap}
        disabled={!entitled}
        onPress={onPin}
      />
      {underlay && (
        <Button icon={PinOff} label={t.unpin} disabled={!entitled} onPress={() => record(unpin)} />
      )}
    </>
  );
}

function AttachmentForm({ records, attachment, isNew }: Props & { isNew: boolean }): ReactElement {
  const core = useCore();
  const language = useLanguage();
  const [t, { field, attachmentKind }] = [attachmentTexts[language], terms[language]];
  const { id, trenchId, kind, title } = attachment;
  const form = useDraftForm({
    ...draftOf(records.trench, title, 'attachment', { record: id }),
    initial: { kind, title },
    schema,
  });
  const { record } = useRecording(records);
  const save = (details: z.output<typeof schema>): Promise<unknown> =>
    editAttachment(core, trenchId, { id, ...details });

  /** Pinning ends in a Save of its own, and the user takes that for the title's and the kind's too. */
  async function pin(): Promise<void> {
    if (form.changed) {
      const details = form.read();
      if (!details || !(await record(() => save(details)))) return;
      form.discard();
    }
    openPage(trenchId, 'pin', { record: id });
  }

  return (
    <FormScreen
      title={t.attachment}
      records={records}
      form={form}
      save={save}
      onCancel={isNew ? () => withdrawAttachment(core, trenchId, id) : undefined}
      deletable={{ table: 'attachments', id, name: t.quoted(title) }}
      parentPath={trenchPath(trenchId, 'attachments')}
    >
      {attachment.damaged && <Notice text={photoTexts[language].cameDamaged} />}
      <TextField label={field.title} {...form.field('title')} />
      <Choices label={field.kind} choices={choicesOf(attachmentKind)} {...form.field('kind')} />
      <Stack>
        <Button
          icon={FileSearch}
          label={`${t.open} (${describeFile(attachment, language)})`}
          onPress={() => openPage(trenchId, 'view', { record: id })}
        />
        {!attachment.damaged && <Pinning records={records} attachment={attachment} onPin={pin} />}
      </Stack>
    </FormScreen>
  );
}

export function AttachmentScreen(props: TrenchScreenProps): ReactElement {
  const { records } = props;
  const attachment = useSubject(props, records.attachments).record;
  if (!attachment) return <RecordGone />;
  const isNew = props.params.type === 'new' && !attachment.underlay;
  return <AttachmentForm key={attachment.id} {...{ records, attachment, isNew }} />;
}
