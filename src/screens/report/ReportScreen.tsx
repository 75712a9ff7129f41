import FileText from 'lucide-react-native/icons/file-text';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Share from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { shareFile } from '@/device/share';
import { reportScreenTexts, terms } from '@/i18n/texts';
import { Button, IconButton } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { colour, column, size, space } from '@/ui/tokens';
import { useTexts } from '@/ui/useTexts';
import { useWide } from '@/ui/useWide';
import { JobProgress } from '../shared/commands/JobProgress';
import { useAction } from '../shared/commands/useAction';
import { goBack, trenchPath } from '../shared/navigation/routes';
import type { TrenchScreenProps } from '../shared/navigation/trenchRoute';
import { PdfPages } from '../viewer/PdfPages';
import { ExportButtons } from './ExportButtons';
import { ReportNotices } from './ReportNotices';
import { useReport } from './useReport';

/** What will go into the PDF. */
function Contents({ records }: Pick<TrenchScreenProps, 'records'>): ReactElement {
  const t = useTexts(reportScreenTexts);
  const { count } = useTexts(terms);
  const contents = [
    count.points(records.points.length),
    count.installations(records.linearInstallations.length + records.pointInstallations.length),
    count.depths(records.depths.length),
    count.photos(records.photos.length),
  ];
  return (
    <Section title={t.pdf}>
      <Text tone="pencil">{t.about}</Text>
      <Text variant="strong">
        {contents.map((words) => words.replace(' ', '\u00A0')).join(' · ')}
      </Text>
    </Section>
  );
}

function Preview({ path }: { path: string }): ReactElement {
  const t = useTexts(reportScreenTexts);
  const [failed, setFailed] = useState(false);
  if (failed) return <Notice text={t.noPreview} />;
  return <PdfPages path={path} label={t.preview} onError={() => setFailed(true)} />;
}

export function ReportScreen({ records }: TrenchScreenProps): ReactElement {
  const t = useTexts(reportScreenTexts);
  const wide = useWide();

  const sharing = useAction();
  const { job, shown: pdf, isCurrent, outOfDate, make } = useReport(records);
  const [large, setLarge] = useState(false);

  function footer(): ReactElement {
    if (job.fraction !== undefined) return <JobProgress job={job} label={t.generating} />;
    if (!pdf || !isCurrent)
      return (
        <Button kind="main" icon={FileText} label={t.generate} onPress={() => job.run(make)} />
      );
    const share = (): unknown => sharing.run(() => shareFile(pdf.path, pdf));
    return <Button kind="main" icon={Share} label={t.share} onPress={share} />;
  }
  const besidePreview = large ? styles.hidden : wide ? styles.beside : styles.under;
  return (
    <Screen
      title={t.title}
      subtitle={records.trench.name}
      onBack={() => goBack(trenchPath(records.trench.id))}
      actions={
        pdf && (
          <IconButton
            kind="quiet"
            icon={Maximize}
            label={t.largePreview}
            selected={large}
            onPress={() => setLarge(!large)}
          />
        )
      }
      body="fill"
      footer={footer()}
    >
      <View style={[styles.fill, wide && styles.across]}>
        {pdf && (
          <View style={styles.preview}>
            <Preview key={pdf.path} path={pdf.path} />
          </View>
        )}
        <View style={pdf ? besidePreview : styles.fill}>
          <ScrollView contentContainerStyle={styles.content}>
            {outOfDate && <Notice text={t.outOfDate} />}
            <ReportNotices records={records} />
            {!pdf && <Contents records={records} />}
            <ExportButtons records={records} makePdf={make} />
          </ScrollView>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  across: { flexDirection: 'row' },
  preview: { flex: 2 },
  hidden: { display: 'none' },
  under: { flex: 1, borderTopWidth: size.heavyRule, borderColor: colour.ink },
  beside: { width: size.sidePane, borderLeftWidth: size.heavyRule, borderColor: colour.ink },
  content: { ...column, padding: space.l, gap: space.l },
});
