// Hears every touch, key and turn of the wheel before the page does.
export function watchInput(onInput) {
  const stop = new AbortController();
  for (const name of ['pointerdown', 'keydown', 'input', 'wheel']) {
    window.addEventListener(name, onInput, { capture: true, passive: true, signal: stop.signal });
  }
  return () => stop.abort();
}
