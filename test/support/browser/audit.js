// Checks what is on screen: axe's rules, each control's name and size, and nothing cut off sideways.
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { TARGET } from '../../../constants/measures.js';

const ROLES = 'button link tab radio checkbox switch textbox searchbox slider'.split(' ');

async function axeFaults(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const matters = ({ impact, tags }) =>
    ['serious', 'critical'].includes(impact) || tags.some((tag) => /^wcag2aa?$/.test(tag));
  return violations
    .filter(matters)
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

// Runs in the page. Sizes are those of the layout, since a sheet may still be sliding in.
function misfits(controls, target) {
  const scrollsSideways = (node) =>
    node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
  return controls.flatMap((control) => {
    const { offsetWidth: width, offsetHeight: height } = control;
    const { left, right } = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.textContent;
    if (Math.min(width, height) < target) return `"${name}" is only ${width} by ${height}`;
    const isCut = (left < -1 || right > window.innerWidth + 1) && !scrollsSideways(control);
    return isCut ? `"${name}" runs off the screen` : [];
  });
}

async function controlFaults(page, target) {
  const anyOf = (options) =>
    ROLES.map((role) => page.getByRole(role, options)).reduce((all, one) => all.or(one));
  const unnamed = anyOf({ name: /^[^\p{L}\p{N}\p{S}\p{P}]*$/u });
  return [
    ...(await unnamed.evaluateAll((nodes) => nodes.map((node) => `No name: ${node.outerHTML}`))),
    ...(await anyOf().evaluateAll(misfits, target)),
  ];
}

/** Looks again until it passes, since a screen that is fading in has too little contrast. */
export const expectAccessible = (page, message, { target = TARGET } = {}) =>
  expect
    .poll(async () => [...(await axeFaults(page)), ...(await controlFaults(page, target))], {
      message,
      timeout: 60_000,
    })
    .toEqual([]);
