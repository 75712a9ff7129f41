import Check from 'lucide-react-native/icons/check';
import { useEffect, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { controlTexts } from '@/i18n/texts';
import { Button } from './Button';
import { Icon } from './Icon';
import { useMessages } from './messages';
import { SuddenOverlay } from './Overlay';
import { Panel } from './Panel';
import { Scroll } from './Scroll';
import { Heading, Text } from './Text';
import { box, colour, size, space } from './tokens';
import { useTexts } from './useTexts';

function QuestionPanel(): ReactElement | null {
  const question = useMessages((messages) => messages.questions[0]);
  const t = useTexts(controlTexts);
  if (!question) return null;
  const { title, text, confirmLabel } = question;
  const cancelLabel = question.cancelLabel ?? (confirmLabel ? t.cancel : t.close);
  const answer = (agreed: boolean) => (): void => question.answer(agreed);
  return (
    <SuddenOverlay label={title} onClose={answer(false)}>
      <Panel>
        <Scroll contentContainerStyle={styles.question}>
          <View role="alert" style={styles.words}>
            <Heading>{title}</Heading>
            {!!text && <Text>{text}</Text>}
          </View>
          {!!confirmLabel && (
            <Button
              kind={question.danger ? 'danger' : 'main'}
              label={confirmLabel}
              onPress={answer(true)}
            />
          )}
          <Button label={cancelLabel} onPress={answer(false)} />
        </Scroll>
      </Panel>
    </SuddenOverlay>
  );
}

function Toast(): ReactElement {
  const text = useMessages((messages) => messages.toast?.text);
  const { top } = useSafeAreaInsets();
  return (
    <View role="status" style={[styles.toastPlace, { top: top + space.xs }]}>
      {/* It stays mounted, so that showing it adds little to the frame that draws the save. */}
      <View style={[styles.toast, !text && styles.gone]}>
        <Icon glyph={Check} tone="ink" />
        <Text variant="heading">{text}</Text>
      </View>
    </View>
  );
}

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Shows questions and toasts. The app has one and each sheet has one; the topmost does the work. */
export function MessageHost(): ReactElement | null {
  const id = useId();
  const topmost = useHosts(({ ids }) => ids.at(-1) === id);
  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  if (!topmost) return null;
  return (
    <>
      <Toast />
      <QuestionPanel />
    </>
  );
}

const styles = StyleSheet.create({
  question: { padding: space.l, gap: space.m },
  words: { gap: space.s, paddingBottom: space.s },
  toastPlace: {
    position: 'absolute',
    left: size.touch,
    right: space.xs,
    pointerEvents: 'none',
  },
  gone: { display: 'none' },
  toast: {
    ...box,
    backgroundColor: colour.marker,
    minHeight: size.touch - space.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
  },
});
