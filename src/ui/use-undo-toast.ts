import { once } from 'es-toolkit/function/once';

import { useShowToast } from './toast';
import { formatFailureMessage } from '../domain/failure-message';

interface UndoToast {
  message: string;
  /** The first sentence of the message for a rejection of `onUndo`. */
  failureSummary: string;
  onUndo: () => Promise<void>;
}

/**
 * Returns a function that announces a deletion with Undo. A failed Undo offers Retry, since no other copy exists.
 * Each button calls `onUndo` once, also on a double tap.
 */
export function useUndoToast(): (toast: UndoToast) => void {
  const showToast = useShowToast();

  async function runUndo(toast: UndoToast): Promise<void> {
    try {
      await toast.onUndo();
    } catch (error) {
      const message = formatFailureMessage(toast.failureSummary, error);
      showToast({ message, action: { label: 'Retry', onPress: once(() => runUndo(toast)) } });
    }
  }

  return (toast) =>
    showToast({ message: toast.message, action: { label: 'Undo', onPress: once(() => runUndo(toast)) } });
}
