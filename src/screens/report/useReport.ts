import { useEffect, useRef, useState } from 'react';
import { csvDialectOf, utmZoneOf } from '@/actions/exportChoices';
import type { MadeReport } from '@/actions/report';
import type { Language } from '@/i18n/language';
import type { Progress } from '@/trench/Progress';
import type { TrenchRecords } from '@/trench/records';
import { useLanguage } from '@/ui/useTexts';
import { useJob, type Job } from '../shared/commands/useJob';
import { useCore, useCoreState } from '../shared/state/useCore';

export interface ReportState {
  job: Job;
  /** The last PDF, for as long as the trench and the language are as they were. */
  shown: MadeReport | undefined;
  /** It has the CSV and UTM choices as they are now, too. */
  isCurrent: boolean;
  outOfDate: boolean;
  /** The current PDF, made first if there is none. */
  make(progress: Progress): Promise<MadeReport>;
}

interface Made {
  pdf: MadeReport;
  records: TrenchRecords;
  language: Language;
  choices: string;
}

export const loadReportCode = (): Promise<typeof import('@/actions/report')> =>
  import('@/actions/report');

export function useReport(records: TrenchRecords): ReportState {
  const core = useCore();
  const language = useLanguage();
  const job = useJob();
  const choices = useCoreState(
    (state) => `${csvDialectOf(state, language)} ${utmZoneOf(state, records).name}`,
  );
  const [last, setLast] = useState<Made>();
  const shown = last?.records === records && last.language === language ? last.pdf : undefined;
  const isCurrent = !!shown && last?.choices === choices;

  async function make(progress: Progress): Promise<MadeReport> {
    if (shown && isCurrent) return shown;
    const { makeReport } = await loadReportCode();
    const pdf = await makeReport(core, records, language, progress);
    setLast({ pdf, records, language, choices });
    // If this fails, the sweep at the next start takes the file.
    if (last) void core.files.remove(last.pdf.path).catch(() => undefined);
    return pdf;
  }

  // The preview follows a changed choice by itself: once, so that Cancel or a failure ends it.
  const followed = useRef<string>(undefined);
  useEffect(() => {
    if (isCurrent) followed.current = undefined;
    if (!shown || isCurrent || job.fraction !== undefined || followed.current === choices) return;
    followed.current = choices;
    void job.run(make);
  });

  return { job, shown, isCurrent, outOfDate: !!last && !shown, make };
}
