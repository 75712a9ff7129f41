import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import Earth from 'lucide-react-native/icons/earth';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Spreadsheet from 'lucide-react-native/icons/sheet';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { HandoverOptions } from '@/actions/exportEverything';
import type { DataFormat } from '@/actions/exports';
import { shareFile } from '@/device/share';
import { lines } from '@/i18n/format';
import { exportTexts } from '@/i18n/texts';
import type { TrenchRecords } from '@/trench/records';
import { Button } from '@/ui/Button';
import type { Glyph } from '@/ui/Icon';
import { confirm } from '@/ui/messages';
import { Section } from '@/ui/Section';
import { Across, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { JobProgress } from '../shared/commands/JobProgress';
import { useJob } from '../shared/commands/useJob';
import { useCore } from '../shared/state/useCore';
import { ExportChoices } from './ExportChoices';

const icons: Record<DataFormat, Glyph> = {
  csv: Spreadsheet,
  geojson: Waypoints,
  kml: Earth,
  dxf: DraftingCompass,
  kof: LandPlot,
};

const loadExports = (): Promise<typeof import('@/actions/exports')> => import('@/actions/exports');
const loadHandover = (): Promise<typeof import('@/actions/exportEverything')> =>
  import('@/actions/exportEverything');

interface Props {
  records: TrenchRecords;
  makePdf: HandoverOptions['makePdf'];
}

/** Every way out for a trench but the PDF alone. None needs a subscription. */
export function ExportButtons({ records, makePdf }: Props): ReactElement {
  const core = useCore();
  const t = useTexts(exportTexts);
  const language = useLanguage();
  const [dataJob, handoverJob] = [useJob(), useJob()];
  const busy = dataJob.fraction !== undefined || handoverJob.fraction !== undefined;

  const shareData = (format: DataFormat): Promise<void> =>
    dataJob.run(async (progress) => {
      const { exportData } = await loadExports();
      const file = await exportData(core, records, { format, language }, progress);
      await shareFile(file.path, file);
    });

  const shareEverything = (): Promise<void> =>
    handoverJob.run(async (progress) => {
      const { exportEverything } = await loadHandover();
      const file = await exportEverything(core, records, { language, makePdf }, progress);
      const { missing, damaged } = file;
      const title = lines([
        missing.length > 0 && t.missing(missing.length),
        damaged.length > 0 && t.damaged(damaged.length),
      ]);
      const question = { title, text: t.leftOut([...missing, ...damaged]) };
      if (title && !(await confirm({ ...question, confirmLabel: t.shareAnyway }))) return;
      await shareFile(file.path, file);
    });

  return (
    <Stack gap="m">
      <Section title={t.handOver}>
        <Text variant="small" tone="pencil">
          {t.everythingHolds}
        </Text>
        <Button
          label={t.everything}
          icon={FolderArchive}
          disabled={busy}
          onPress={shareEverything}
        />
        <JobProgress job={handoverJob} label={t.working} />
      </Section>
      <Section title={t.dataFiles}>
        <Text variant="small" tone="pencil">
          {t.usedFor}
        </Text>
        <Across>
          {(Object.keys(icons) as DataFormat[]).map((format) => (
            <Button
              key={format}
              label={t.share[format]}
              icon={icons[format]}
              disabled={busy}
              layout="stacked"
              grow
              style={styles.format}
              onPress={() => shareData(format)}
            />
          ))}
        </Across>
        <JobProgress job={dataJob} label={t.working} />
        <ExportChoices records={records} />
      </Section>
    </Stack>
  );
}

const styles = StyleSheet.create({ format: { flexBasis: '45%' } });
