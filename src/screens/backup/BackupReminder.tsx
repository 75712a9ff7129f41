import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { formatDate } from '@/i18n/format';
import { backupTexts } from '@/i18n/texts';
import { Notice } from '@/ui/Notice';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { useWorkSinceBackup } from './useWorkSinceBackup';

export function BackupReminder(): ReactElement | null {
  const [t, language] = [useTexts(backupTexts), useLanguage()];
  const { lastBackupAt, hasWork } = useWorkSinceBackup();
  if (!hasWork) return null;
  return (
    <Notice
      tone="quiet"
      icon={Archive}
      text={lastBackupAt ? t.reminderSince(formatDate(lastBackupAt, language)) : t.reminderNever}
      action={{ label: t.backUp, onPress: () => router.navigate('/backup') }}
    />
  );
}
