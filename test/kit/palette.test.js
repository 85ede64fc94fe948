// Every pairing of text and ground that the kit uses must be readable under glare.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PALETTES } from '../../constants/palette.js';

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

for (const [scheme, palette] of Object.entries(PALETTES)) {
  test(`${scheme} text keeps a contrast of 4.5`, () => {
    const tones = Object.values(palette).filter((entry) => entry.ink);
    const inks = [palette.text, palette.muted, ...tones.map(({ ink }) => ink)];
    const grounds = [
      palette.background,
      palette.surface,
      palette.field,
      ...tones.map(({ tint }) => tint),
    ];
    const pairs = [
      ...inks.flatMap((ink) => grounds.map((ground) => [ink, ground])),
      [palette.onAction, palette.action],
    ];
    // A colour that is not hex gives NaN, which must fail too.
    assert.deepEqual(
      pairs.filter((pair) => !(contrast(...pair) >= 4.5)),
      [],
    );
  });
}
