import { AccessibilityInfo, Keyboard } from 'react-native';
import { create } from 'zustand';

export interface Question {
  title: string;
  text?: string;
  /** Without it there is nothing to agree to, only something to read. */
  confirmLabel?: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface Messages {
  questions: (Question & { answer(agreed: boolean): void })[];
  toast?: { text: string };
}

export const useMessages = create<Messages>(() => ({ questions: [] }));

export function confirm(question: Question): Promise<boolean> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const asked = { ...question, answer };
    function answer(agreed: boolean): void {
      useMessages.setState(({ questions }) => ({
        questions: questions.filter((other) => other !== asked),
      }));
      resolve(agreed);
    }
    useMessages.setState(({ questions }) => ({ questions: [...questions, asked] }));
  });
}

/** Stays until it has been read. For failures. */
export async function tell(title: string): Promise<void> {
  if (useMessages.getState().questions.some((question) => question.title === title)) return;
  await confirm({ title });
}

const TOAST_MS = 2500;

/** Goes by itself. For "P7 saved". */
export function toast(text: string): void {
  const shown = { text };
  useMessages.setState({ toast: shown });
  AccessibilityInfo.announceForAccessibility(text);
  setTimeout(() => {
    if (useMessages.getState().toast === shown) useMessages.setState({ toast: undefined });
  }, TOAST_MS);
}
