// Tells the browser which appearance was chosen, so that its scroll bars and pickers follow.
export function applyColourScheme(appearance) {
  document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
}
