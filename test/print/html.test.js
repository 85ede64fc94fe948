// Users' text stays text in every printout.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { css, html } from '../../services/print/html.js';
import { officePaperIn, printout } from '../../services/print/page.js';

test('no text can open a tag or close an attribute', () => {
  const text = fc.string({ unit: fc.constantFrom(...'<>&"\'/=a; ') });
  const property = fc.property(text, (typed) => {
    assert.doesNotMatch(String(html`${typed}`), /[<>"']|&(?!amp;|lt;|gt;|quot;|#39;)/);
  });
  fc.assert(property, { seed: 1 });
});

test('templates nest, zero is written, and absent values are not', () => {
  const items = ['a<b', 0, null, false].map((value) => html`<i>${value}</i>`);
  assert.equal(String(html`${items}${undefined}`), '<i>a&lt;b</i><i>0</i><i></i><i></i>');
});

test('a stored object cannot pass for markup', () => {
  assert.doesNotMatch(String(html`${{ text: '<b>', toString: () => '<b>' }}`), /</);
});

test('a mark of direction in a job number cannot turn the page’s own words round', () => {
  const heading = (jobNumber) => String(html`<h1>${`${jobNumber} · Dimension report`}</h1>`);
  for (const mark of '\u200F\u202B\u202E\u2067\u2068\u061C') {
    assert.equal(heading(`J-${mark}1001`), heading('J-1001'));
  }
  assert.match(heading('גליל-7'), /גליל-7/);
});

test('a style sheet refuses text', () => {
  assert.throws(() => css(['a { color: ', ' }'], 'red'), /only numbers/);
});

test('a printout states its paper and escapes its title', () => {
  const page = printout({ title: '</title><b>', paper: officePaperIn('US'), marginMm: 12 });
  assert.match(page.html, /size: 215\.9mm 279\.4mm/);
  assert.match(page.html, /<title>&lt;\/title&gt;&lt;b&gt;<\/title>/);
  assert.equal(officePaperIn('DE'), 'a4');
});
