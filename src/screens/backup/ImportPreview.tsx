import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import type { OnDuplicate } from '@/actions/backup/importBackup';
import type { BackupPreview } from '@/actions/backup/previewBackup';
import { formatDateTime, lines } from '@/i18n/format';
import { backupTexts, mergeTexts } from '@/i18n/texts';
import type { TrenchRecords } from '@/trench/records';
import { Button } from '@/ui/Button';
import { Choices, choicesOf } from '@/ui/Choices';
import { Fold } from '@/ui/Fold';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Across } from '@/ui/Stack';
import { Heading, Text } from '@/ui/Text';
import { TitleBlock } from '@/ui/TitleBlock';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { differingLines, mergeLines, newsText, some, troubleLines } from './wording';

const PAGE = 20;

function Paged(props: {
  all: TrenchRecords[];
  show(records: TrenchRecords): ReactNode;
}): ReactNode {
  const t = useTexts(backupTexts);
  const [limit, setLimit] = useState(PAGE);
  return (
    <>
      {props.all.slice(0, limit).map((records) => (
        <Fragment key={records.trench.id}>{props.show(records)}</Fragment>
      ))}
      {props.all.length > limit && (
        <Button kind="quiet" label={t.showMore} onPress={() => setLimit(limit + PAGE)} />
      )}
    </>
  );
}

interface Props {
  preview: BackupPreview;
  onImport(choose: (trenchId: string) => OnDuplicate): void;
  onCancel(): void;
}

export function ImportPreview({ preview, onImport, onCancel }: Props): ReactElement {
  const [t, merging, language] = [useTexts(backupTexts), useTexts(mergeTexts), useLanguage()];
  const [chosen, setChosen] = useState<ReadonlyMap<string, OnDuplicate>>(new Map());
  const { backup, duplicates, troubles } = preview;
  const { trenches, manifest, flaws } = backup;
  const [here, others] = partition(trenches, ({ trench }) => duplicates.has(trench.id));
  const [unlike, alike] = partition(here, ({ trench }) => {
    const { hasNew, differing, leftOut } = duplicates.get(trench.id)!;
    return hasNew || differing.length + leftOut.length > 0;
  });
  const withNew = unlike.filter(({ trench }) => duplicates.get(trench.id)!.hasNew);
  // Where the file has something new, skipping must be the user's own choice.
  const choiceFor = (id: string): OnDuplicate | undefined =>
    chosen.get(id) ?? (duplicates.get(id)?.hasNew ? undefined : 'skip');
  const choose = (all: TrenchRecords[], choice: OnDuplicate): void =>
    setChosen(new Map([...chosen, ...all.map(({ trench }) => [trench.id, choice] as const)]));
  const isOpen = withNew.some(({ trench }) => !choiceFor(trench.id));
  const countOf = (table: 'photos' | 'attachments'): string =>
    String(sumBy(trenches, (records) => records[table].length));

  function choicesFor(all: TrenchRecords[], label: string, hasNew = false): ReactElement {
    const [first, ...different] = new Set(all.map(({ trench }) => choiceFor(trench.id)));
    const choices = choicesOf<OnDuplicate>({ add: t.add, skip: t.skip, copy: t.copy });
    return (
      <Choices
        label={label}
        choices={choices.filter(({ value }) => hasNew || value !== 'add')}
        value={different.length > 0 ? undefined : first}
        onChange={(choice) => choose(all, choice)}
      />
    );
  }

  function showUnlike(records: TrenchRecords): ReactElement {
    const { id, name } = records.trench;
    const comparison = duplicates.get(id)!;
    const notes = [
      ...mergeLines(comparison, language),
      ...differingLines(records, comparison, language),
    ];
    return (
      <Section title={name}>
        <Text>
          {comparison.hasNew ? merging.hasNew(newsText(comparison, language)) : merging.nothingNew}
        </Text>
        {choicesFor([records], merging.whatToDo(name), comparison.hasNew)}
        {notes.length > 0 && choiceFor(id) !== 'copy' && (
          <Notice tone="quiet" text={lines(notes)} />
        )}
      </Section>
    );
  }

  return (
    <Screen
      title={t.title}
      onBack={onCancel}
      footer={
        <>
          {isOpen && <Text variant="small">{t.chooseFirst}</Text>}
          <Across>
            <Button label={t.cancel} onPress={onCancel} />
            <Button
              grow
              kind="main"
              label={t.import}
              disabled={isOpen}
              onPress={() => onImport((id) => choiceFor(id) ?? 'skip')}
            />
          </Across>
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
      {flaws.length > 0 && (
        <Notice tone="error" text={lines(some(flaws, (flaw) => flaw[language], language))} />
      )}
      {troubles.length > 0 && (
        <Notice tone="error" text={lines([...troubleLines(troubles, language), t.troublesThere])} />
      )}
      {withNew.length > 2 && <Button label={t.addToAll} onPress={() => choose(withNew, 'add')} />}
      <Paged all={[...new Set([...withNew, ...unlike])]} show={showUnlike} />
      {alike.length > 0 && choicesFor(alike, t.alreadyHere(alike.length))}
      {alike.length > 1 && (
        <Fold label={t.chooseEach}>
          <Paged all={alike} show={(one) => choicesFor([one], merging.whatToDo(one.trench.name))} />
        </Fold>
      )}
      <Paged
        all={[...others, ...alike]}
        show={({ trench: { id, name, address } }) => (
          <Row title={name} details={[address, duplicates.has(id) && t.isHere]} />
        )}
      />
    </Screen>
  );
}
