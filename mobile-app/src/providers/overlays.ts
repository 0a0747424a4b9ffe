import type { Language } from '@divit/domain/i18n/language';
import { i18n } from '@divit/domain/i18n/strings';
import { createContext, use } from 'react';
import { problemOf } from '../lib/i18n/problemOf';
import { Watched } from '../lib/sync/watched';
import type { Tone } from '../theme/palette';

type Question = {
  title: string;
  message: string;
  action: string;
  cancel?: string;
  danger?: boolean;
};
export type ToastNote = { text: string; tone?: Tone; onUndo?: () => void };

export function createOverlays() {
  const question = new Watched<(Question & { answer: (yes: boolean) => void }) | null>(null);
  const note = new Watched<ToastNote | null>(null);
  return {
    question,
    note,
    /** The open dialogs, the topmost last. */
    layers: new Watched<readonly string[]>([]),
    confirm: (asked: Question) =>
      new Promise<boolean>((resolve) => {
        question.get()?.answer(false);
        question.set({
          ...asked,
          answer(yes) {
            question.set(null);
            resolve(yes);
          },
        });
      }),
    toast: (shown: ToastNote) => note.set(shown),
    toastError: (error: unknown) =>
      note.set({ tone: 'danger', text: problemOf(error, i18n.language as Language).message }),
  };
}

type Overlays = ReturnType<typeof createOverlays>;
export const OverlayContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  const overlays = use(OverlayContext);
  if (!overlays) throw new Error('useOverlays needs the root layout above it');
  return overlays;
}
