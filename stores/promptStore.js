// Questions and toasts that any code can raise. PromptHost and ToastHost draw them.
import { create } from 'zustand';

export const usePrompts = create(() => ({ prompt: null, toast: null }));

let serial = 0;

function ask(kind, options) {
  usePrompts.getState().prompt?.close();
  return new Promise((resolve) => {
    const id = ++serial;
    const close = (answer = null) => {
      usePrompts.setState(({ prompt }) => ({ prompt: prompt?.id === id ? null : prompt }));
      resolve(answer);
    };
    usePrompts.setState({ prompt: { ...options, id, kind, close } });
  });
}

/**
 * `{ title, message, confirmLabel, cancelLabel, danger, wary }`; resolves to true or false. In a
 * `wary` one, to cancel is the main action.
 */
export const askToConfirm = async (options) => (await ask('confirm', options)) === true;

/**
 * As askToConfirm, with `{ label, initial, optional, suggestions, maxLength, multiline, error }`.
 * Resolves to the text, or null.
 */
export const askForNote = (options) => ask('note', options);

/** `{ title, message, options: [{ value, label, detail, icon, danger, disabled }], selected }`. */
export const askToChoose = (options) => ask('choice', options);

/** Redraws the open prompt, if it was asked with the same `asker`. */
export function revisePrompt(options) {
  const { prompt } = usePrompts.getState();
  if (prompt?.asker === options.asker) usePrompts.setState({ prompt: { ...prompt, ...options } });
}

/** `{ title, render: (close) => node }`; resolves to what `close` is given, or null. */
export const openSheet = (options) => ask('sheet', options);

/** Options are `{ tone, detail, action: { label, onPress } }`. */
export const showToast = (message, options) =>
  usePrompts.setState({ toast: { tone: 'success', ...options, message, id: ++serial } });

export const hideToast = () => usePrompts.setState({ toast: null });

export function dismissPrompts() {
  usePrompts.getState().prompt?.close();
  hideToast();
}

/** Asks as askForNote does, and again with the text and the reason for as long as `act` throws. */
export async function askUntilDone(question, act) {
  const text = await askForNote(question);
  if (text === null) return false;
  try {
    return (await act(text)) !== false;
  } catch (refusal) {
    return askUntilDone({ ...question, initial: text, error: refusal.message }, act);
  }
}
