import type { ReactNode } from 'react';
import { create } from 'zustand';

interface Question {
  title: string;
  message?: string;
  body?: ReactNode;
  confirmLabel: string;
  /** Null leaves the confirming button as the only way out. */
  cancelLabel?: string | null;
  danger?: boolean;
}

export const useDialog = create<{ open: (Question & { answer: (yes: boolean) => void }) | null }>(() => ({
  open: null,
}));

export function closeDialog(confirmed: boolean): void {
  useDialog.getState().open?.answer(confirmed);
  useDialog.setState({ open: null });
}

export function ask(question: Question): Promise<boolean> {
  closeDialog(false);
  return new Promise((answer) => useDialog.setState({ open: { ...question, answer } }));
}
