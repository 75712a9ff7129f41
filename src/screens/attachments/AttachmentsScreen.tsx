import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { addAttachment, PDF_TYPE, titleFrom } from '@/actions/attachments';
import { buzz } from '@/device/haptics';
import { pickFile } from '@/device/pickFile';
import { attachmentTexts, photoTexts, terms } from '@/i18n/texts';
import { IconButton } from '@/ui/Button';
import { Empty } from '@/ui/Empty';
import { Icon } from '@/ui/Icon';
import { toast } from '@/ui/messages';
import { Row } from '@/ui/Row';
import { space } from '@/ui/tokens';
import { useLanguage } from '@/ui/useTexts';
import { JobProgress } from '../shared/commands/JobProgress';
import { useAttempt } from '../shared/commands/useAction';
import { useJob } from '../shared/commands/useJob';
import { useRecording } from '../shared/commands/useRecording';
import { openPage } from '../shared/navigation/routes';
import { SectionScreen } from '../shared/navigation/SectionScreen';
import type { TrenchScreenProps } from '../shared/navigation/trenchRoute';
import { useCore } from '../shared/state/useCore';
import { describeFile } from './describeFile';

export function AttachmentsScreen({ records }: TrenchScreenProps): ReactElement {
  const core = useCore();
  const language = useLanguage();
  const [t, { section, attachmentKind }] = [attachmentTexts[language], terms[language]];
  const { mayEdit } = useRecording(records);
  const attempt = useAttempt();
  const job = useJob();
  const { trench, attachments } = records;

  // The file is saved first, under its own name, so a kill during the form loses only a title.
  async function add(): Promise<void> {
    const picked = (await mayEdit()) && (await attempt(() => pickFile([PDF_TYPE, 'image/*'])));
    if (!picked) return;
    const details = { kind: 'other', title: titleFrom(picked.name) || t.attachment } as const;
    const added = await job.run((progress) =>
      addAttachment(core, trench.id, picked, details, progress),
    );
    picked.release?.();
    if (!added) return;
    buzz('saved');
    toast(t.saved);
    openPage(trench.id, 'attachment', { record: added.id, type: 'new' });
  }

  return (
    <SectionScreen
      title={section.attachments}
      trench={trench}
      add={job.fraction === undefined ? { label: t.add, icon: Paperclip, onPress: add } : undefined}
      footer={<JobProgress job={job} label={t.adding} />}
    >
      {attachments.length === 0 && <Empty icon={Paperclip} title={t.none} text={t.noneHint} />}
      <View>
        {attachments.map((attachment) => (
          <View key={attachment.id} style={styles.line}>
            <View style={styles.row}>
              <Row
                title={attachment.title}
                details={[
                  `${attachmentKind[attachment.kind]} · ${describeFile(attachment, language)}`,
                  attachment.underlay && t.liesUnderMap,
                  attachment.damaged && photoTexts[language].cameDamaged,
                ]}
                leading={<Icon glyph={attachment.mimeType === PDF_TYPE ? FileText : ImageIcon} />}
                onPress={() => openPage(trench.id, 'view', { record: attachment.id })}
              />
            </View>
            <IconButton
              icon={Pencil}
              label={t.edit(attachment.title)}
              onPress={() => openPage(trench.id, 'attachment', { record: attachment.id })}
            />
          </View>
        ))}
      </View>
    </SectionScreen>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  row: { flex: 1 },
});
