import type { ReactElement } from 'react';
import { troubleTexts } from '@/i18n/texts';
import { useTexts } from '@/ui/useTexts';
import { Gone } from '../shared/navigation/Gone';

export function NoSuchPage(): ReactElement {
  return <Gone message={useTexts(troubleTexts).noSuchPage} />;
}
