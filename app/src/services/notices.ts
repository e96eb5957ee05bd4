// Tells or asks the user something, from anywhere. NoticeHost draws it.

import { SECOND } from '@travel-memory/core';
import { create } from 'zustand';
import { signedInUserId, useSession } from './api/session';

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
  /** The heights of whatever stays at the bottom of the open screen. */
  footers: Record<string, number>;
};

export const useNotices = create<State>(() => ({ hosts: [], footers: {} }));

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

// The next person to sign in must not be offered this one's Retry or Undo.
useSession.subscribe((now, before) => {
  if (!signedInUserId(before) || signedInUserId(now) === signedInUserId(before)) return;
  useNotices.getState().question?.answer(false);
  useNotices.setState({ toast: undefined });
});
