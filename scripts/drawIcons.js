// Draws the app icon, a weld bead inside scanner brackets, in every size. Set CHROMIUM to its path.
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { VIEWFINDER_YELLOW } from '../constants/palette.js';

const GROUND = '#111113';

const brackets = [0, 90, 180, 270].map(
  (turn) => `<path d="M-300-150v-90a60 60 0 0 1 60-60h90" transform="rotate(${turn})"/>`,
);
const ripples = [-170, -102, -34, 34, 102, 170].map((x) => `<circle cx="${x}" r="88"/>`);

const picture = ({ scale, radius, ground }) => `
  <svg viewBox="-512 -512 1024 1024" style="position:fixed;inset:0">
    <rect x="-512" y="-512" width="1024" height="1024" rx="${radius}" fill="${ground}"/>
    <g transform="scale(${scale})">
      <g fill="none" stroke="${VIEWFINDER_YELLOW}" stroke-width="56" stroke-linecap="round">
        ${brackets.join('')}
      </g>
      <g fill="#fff" stroke="${GROUND}" stroke-width="18" transform="rotate(-45)">
        ${ripples.join('')}
      </g>
    </g>
  </svg>`;

const ICONS = {
  'assets/icon': { size: 1024, scale: 1, radius: 0, ground: GROUND },
  // Android may crop its launcher icon to a circle of 61% of the width.
  'assets/icon-foreground': { size: 1024, scale: 0.68, radius: 0, ground: 'none' },
  'assets/splash': { size: 512, scale: 1, radius: 228, ground: GROUND },
  'assets/favicon': { size: 96, scale: 1.2, radius: 200, ground: GROUND },
  'public/icons/apple': { size: 180, scale: 1, radius: 0, ground: GROUND },
  'public/icons/small': { size: 192, scale: 1, radius: 228, ground: GROUND },
  'public/icons/large': { size: 512, scale: 1, radius: 228, ground: GROUND },
  // A home screen may crop this one to a circle of 80% of the width.
  'public/icons/maskable': { size: 512, scale: 0.86, radius: 0, ground: GROUND },
};

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM });
for (const [name, { size, ...shape }] of Object.entries(ICONS)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(picture(shape));
  const path = fileURLToPath(new URL(`../${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
