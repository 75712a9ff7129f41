import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { OnDuplicate } from '@/actions/backup/importBackup';
import type { BackupPreview } from '@/actions/backup/previewBackup';
import { formatDateTime } from '@/i18n/format';
import { backupTexts } from '@/i18n/texts/backup';
import { Button } from '@/ui/Button';
import { Choices, choicesOf } from '@/ui/Choices';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Heading, Text } from '@/ui/Text';
import { TitleBlock } from '@/ui/TitleBlock';
import { useLanguage, useTexts } from '@/ui/useTexts';

const MOST_LISTED = 30;

interface Props {
  preview: BackupPreview;
  onImport(onDuplicate: OnDuplicate): void;
  onCancel(): void;
}

export function ImportPreview({ preview, onImport, onCancel }: Props): ReactElement {
  const [t, language] = [useTexts(backupTexts), useLanguage()];
  const [onDuplicate, setOnDuplicate] = useState<OnDuplicate>('skip');
  const { backup, duplicates } = preview;
  const { trenches, manifest } = backup;
  const newerCount = sumBy([...duplicates.values()], ({ isNewer }) => Number(isNewer));
  const newerFirst = sortBy(trenches, ({ trench }) => !duplicates.get(trench.id)?.isNewer);
  const countOf = (table: 'photos' | 'attachments'): string =>
    String(sumBy(trenches, (records) => records[table].length));

  return (
    <Screen
      title={t.title}
      onBack={onCancel}
      footer={
        <>
          <Button kind="main" label={t.import} onPress={() => onImport(onDuplicate)} />
          <Button label={t.cancel} onPress={onCancel} />
        </>
      }
    >
      <Heading aria-live="polite">{t.holds(trenches.length)}</Heading>
      <TitleBlock
        facts={[
          { label: t.madeAt, value: formatDateTime(manifest.exportedAt, language) },
          { label: t.photos, value: countOf('photos'), figure: true },
          { label: t.attachments, value: countOf('attachments'), figure: true },
        ]}
      />
      {!!manifest.missingFiles?.length && (
        <Notice text={t.lacksFiles(manifest.missingFiles.length)} />
      )}
      {duplicates.size > 0 && (
        <Choices
          label={t.alreadyHere(duplicates.size)}
          choices={choicesOf({ skip: t.skip, copy: t.copy })}
          value={onDuplicate}
          onChange={setOnDuplicate}
        />
      )}
      {newerCount > 0 && <Notice text={t.someNewer(newerCount)} />}
      <View>
        {newerFirst.slice(0, MOST_LISTED).map(({ trench }) => {
          const duplicate = duplicates.get(trench.id);
          const state = duplicate && (duplicate.isNewer ? t.isNewer : t.isHere);
          return <Row key={trench.id} title={trench.name} details={[trench.address, state]} />;
        })}
      </View>
      {trenches.length > MOST_LISTED && <Text>{t.more(trenches.length - MOST_LISTED)}</Text>}
    </Screen>
  );
}
