import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { attachmentTexts } from '@/i18n/texts';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { TextField } from '@/ui/TextField';
import { column, space } from '@/ui/tokens';
import { useTexts } from '@/ui/useTexts';
import { PdfPages } from './PdfPages';

/** All three viewers say that a password is needed in the message alone. */
const needsPassword = (error: unknown): boolean => /password/i.test((error as Error).message);

/** Asks for the password of a locked PDF. It is never stored. */
export function AttachedPdf({ path, label }: { path: string; label: string }): ReactElement {
  const t = useTexts(attachmentTexts);
  const [problem, setProblem] = useState<'locked' | 'unreadable'>();
  const [password, setPassword] = useState('');
  const [tried, setTried] = useState<string>();

  function unlock(): void {
    setTried(password);
    setProblem(undefined);
  }

  if (!problem) {
    const onError = (error: unknown): void =>
      setProblem(needsPassword(error) ? 'locked' : 'unreadable');
    return <PdfPages path={path} label={label} password={tried} onError={onError} />;
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Notice text={t[problem]} />
      {problem === 'locked' && (
        <>
          <TextField
            label={t.password}
            keypad="password"
            value={password}
            error={tried === password ? t.wrongPassword : undefined}
            onChange={setPassword}
            onSubmit={unlock}
          />
          <Button label={t.open} onPress={unlock} />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...column, padding: space.l, gap: space.l },
});
