import { useState, type ReactElement } from 'react';
import { PdfView } from '@/device/PdfView';
import { reportScreenTexts } from '@/i18n/texts/reportScreen';
import { Notice } from '@/ui/Notice';
import { useTexts } from '@/ui/useTexts';

export function ReportPreview({ path }: { path: string }): ReactElement {
  const t = useTexts(reportScreenTexts);
  const [failedPath, setFailedPath] = useState<string>();
  if (failedPath === path) return <Notice text={t.noPreview} />;
  return <PdfView path={path} label={t.preview} onError={() => setFailedPath(path)} />;
}
