// Sends the page's key presses to the keypad, unless a text field has them.
import { useLayoutEffect, useRef } from 'react';
import { pressKey } from './pressKey.js';

const FIELDS = 'input, textarea, select';
const CONTROLS = 'button, a, [role=radio], [role=checkbox], [role=switch]';

export function KeyCatcher(props) {
  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = props;
  });

  // Before the keypad is painted, or a gauge's first digit could go unheard.
  useLayoutEffect(() => {
    const onKey = (event) => {
      const { key, target } = event;
      const { value, onChange, onEnter } = latest.current;
      if (event.ctrlKey || event.metaKey || event.altKey || target.closest(FIELDS)) return;
      if (key === 'Enter') {
        if (target.closest(CONTROLS) && !target.closest('[data-testid=keypad]')) return;
        if (!event.repeat) onEnter(value);
      } else if (key === 'Backspace' || /^[\d.,-]$/.test(key)) {
        // Marks and signs go in as typed, so that "1,2.5" is refused and not guessed at.
        const next = pressKey(value, key === 'Backspace' ? 'erase' : key);
        // A gauge types faster than React draws.
        latest.current = { ...latest.current, value: next };
        onChange(next);
      } else return;
      event.preventDefault();
      event.stopPropagation();
      target.blur();
    };
    window.addEventListener('keydown', onKey, true);
    return () => window.removeEventListener('keydown', onKey, true);
  }, []);

  return null;
}
