import { createSignal } from '../../services/signal';

/** The dialog that is waiting for the user, if any. */
export const openQuestion = createSignal(null);

let lastId = 0;

/** Shows one of the dialogs in ApprovalDialogs, and resolves to its answer, or to null if it is closed. */
export function ask(dialog, props) {
  openQuestion.get()?.resolve(null);
  const id = ++lastId;
  return new Promise((resolve, reject) => openQuestion.set({ id, dialog, props, resolve, reject })).finally(
    () => openQuestion.get()?.id === id && openQuestion.set(null),
  );
}
