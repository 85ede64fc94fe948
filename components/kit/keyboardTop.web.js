// Where the keyboard's top edge is on the page, or null while it covers none of it. Android shrinks
// the page for its keyboard, but an iPhone only shrinks the part in view, and slides it about.
import { create } from 'zustand';

export const useKeyboardTop = create(() => null);

const view = window.visualViewport;

function follow() {
  const top = Math.round(view.offsetTop + view.height);
  // Zooming in shrinks the part in view too.
  const covered = view.scale < 1.01 && top < document.documentElement.clientHeight - 1;
  useKeyboardTop.setState(covered ? top : null);
}

view.addEventListener('scroll', follow);
view.addEventListener('resize', () => {
  follow();
  if (useKeyboardTop.getState() === null) return;
  // The footer rises to where the browser has just put the field.
  requestAnimationFrame(() => document.activeElement.scrollIntoView({ block: 'nearest' }));
});
