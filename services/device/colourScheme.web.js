// Tells the browser which appearance was chosen, so that its bars and pickers follow.
export function applyColourScheme(appearance) {
  document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
  // A home-screen app's status bar takes the first of these colours that applies.
  for (const scheme of ['light', 'dark']) {
    const chosen = appearance === scheme ? 'all' : 'not all';
    document.getElementById(`${scheme}-bars`).media =
      appearance === 'system' ? `(prefers-color-scheme: ${scheme})` : chosen;
  }
}
