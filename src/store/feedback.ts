import { create } from 'zustand';

export interface Toast {
  message: string;
  kind?: 'success' | 'warning' | 'error';
  action?: { label: string; onPress: () => void };
  /** Whether `action` resends a failed write. */
  isRetry?: boolean;
}

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Feedback {
  toast: Toast | null;
  confirmation: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
}

export const useFeedbackStore = create<Feedback>(() => ({ toast: null, confirmation: null }));

export const showToast = (toast: Toast) => useFeedbackStore.setState({ toast });

export const hideToast = () => useFeedbackStore.setState({ toast: null });

let userInputCount = 0;

export const getUserInputCount = () => userInputCount;

/**
 * Every control calls this before its own handler. It withdraws Retry, which would save the values
 * from before the input and then close their form.
 */
export const recordUserInput = () => {
  userInputCount += 1;
  if (useFeedbackStore.getState().toast?.isRetry) hideToast();
};

export const askConfirmation = (confirmation: Confirmation) =>
  new Promise<boolean>(resolve => {
    useFeedbackStore.getState().confirmation?.resolve(false);
    useFeedbackStore.setState({ confirmation: { ...confirmation, resolve } });
  });

export const answerConfirmation = (isConfirmed: boolean) => {
  useFeedbackStore.getState().confirmation?.resolve(isConfirmed);
  useFeedbackStore.setState({ confirmation: null });
};
