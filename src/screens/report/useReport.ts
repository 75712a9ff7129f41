import { useEffect, useState } from 'react';
import { csvDialectOf, utmZoneOf } from '@/actions/exportChoices';
import type { MadeReport } from '@/actions/report';
import type { Progress } from '@/trench/Progress';
import type { TrenchRecords } from '@/trench/records';
import { useLanguage } from '@/ui/useTexts';
import { useCore, useCoreState } from '../shared/useCore';

export interface ReportState {
  /** The last PDF, for as long as it says what a new one would. */
  current: MadeReport | undefined;
  outOfDate: boolean;
  /** The current PDF, made first if there is none. */
  make(progress: Progress): Promise<MadeReport>;
}

export function useReport(records: TrenchRecords): ReportState {
  const core = useCore();
  const language = useLanguage();
  const choices = useCoreState(
    (state) => `${language} ${csvDialectOf(state, language)} ${utmZoneOf(state, records).name}`,
  );
  const [last, setLast] = useState<{ pdf: MadeReport; records: TrenchRecords; choices: string }>();
  const current = last?.records === records && last.choices === choices ? last.pdf : undefined;
  // It loads while the user reads the screen. If that fails, `make` tries again and says why.
  useEffect(() => void import('@/actions/report').catch(() => undefined), []);

  async function make(progress: Progress): Promise<MadeReport> {
    if (current) return current;
    const { makeReport } = await import('@/actions/report');
    const pdf = await makeReport(core, records, language, progress);
    setLast({ pdf, records, choices });
    // If this fails, the sweep at the next start takes the file.
    if (last) void core.files.remove(last.pdf.path).catch(() => undefined);
    return pdf;
  }
  return { current, outOfDate: !!last && !current, make };
}
