// Tells or asks the user something, from anywhere. NoticeHost draws it.

import { SECOND } from '@travel-memory/core';
import { create } from 'zustand';

type ToastAction = { label: string; onPress: () => unknown };

export type Question = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

export type Toast = { id: number; message: string; action?: ToastAction; endsAt: number };

type State = {
  toast?: Toast;
  question?: Question & { answer: (confirmed: boolean) => void };
  /** Only the last host draws, since a sheet covers whatever is beneath it. */
  hosts: string[];
  footerHeight: number;
};

export const useNotices = create<State>(() => ({ hosts: [], footerHeight: 0 }));

let toasts = 0;

export function toast(message: string, action?: ToastAction) {
  const endsAt = Date.now() + (action ? 10 : 5) * SECOND;
  useNotices.setState({ toast: { id: ++toasts, message, action, endsAt } });
}

export function confirm(question: Question): Promise<boolean> {
  useNotices.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useNotices.setState({ question: undefined });
      resolve(confirmed);
    };
    useNotices.setState({ question: { ...question, answer } });
  });
}
