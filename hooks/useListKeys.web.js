// A keyboard over a list with a search field. Whatever is typed outside a field goes into that one.
import { useLayoutEffect, useRef } from 'react';
import { usePrompts } from '../stores/promptStore.js';

const STEPS = { ArrowDown: 1, ArrowUp: -1 };

function takeKey(event, { search: { current: field }, onMove, onEnter, onEscape }) {
  const { key, target } = event;
  // Some layouts type a sign with AltGr, which counts as both Ctrl and Alt.
  const isShortcut = event.metaKey || event.ctrlKey !== event.altKey;
  const inSearch = target === field;
  if (!field || isShortcut || event.isComposing || usePrompts.getState().prompt) return;
  if (!inSearch && target.closest('input, textarea')) return;

  if (key in STEPS && onMove) {
    event.preventDefault();
    // Enter is now for the list, and not for the button that was clicked last.
    if (!inSearch) target.blur();
    onMove(STEPS[key]);
  } else if (key === 'Escape') {
    onEscape();
  } else if (key === 'Enter' && target === document.body) {
    onEnter();
  } else if (!inSearch && /^\S$/u.test(key)) {
    field.focus();
    field.setSelectionRange(key === '/' ? 0 : field.value.length, field.value.length);
    if (key === '/') event.preventDefault();
  }
}

/** `search` is the field's ref. `onMove(step)` may be left out, and the arrows then scroll. */
export function useListKeys({ enabled, ...handlers }) {
  const latest = useRef(handlers);
  useLayoutEffect(() => {
    latest.current = handlers;
  });

  useLayoutEffect(() => {
    if (!enabled) return undefined;
    const onKey = (event) => takeKey(event, latest.current);
    window.addEventListener('keydown', onKey, true);
    return () => window.removeEventListener('keydown', onKey, true);
  }, [enabled]);
}
