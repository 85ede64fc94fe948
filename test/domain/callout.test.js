// Callouts in the spellings that drawings and people use, and those that must be refused.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { parseCallout } from '../../domain/dimensions/callout.js';

const INCH = { unit: 'in' };

// Each row: lower limit, upper limit, spellings, options.
// prettier-ignore
const SPELLINGS = [
  [79.8, 80.2, ['80±0.2', '80 ± .2', '80 +/-0.2', '80 + / - 0,2', '80+-0.2', '80 -/+0.2', '80 +/−0.2', '⌀80 ±0.2', 'ø 80,0 ±0,20 MM', '80mm±0.2mm', 'DIA 80 ±0.2', '80 dia. ±0.2', 'D80 ±0.2', 'R80 ±0.2', 'SØ80 ±0.2', '%%c80%%p0.2', '80 (±0.2)', '80 ±200 µm', '4X Ø80 ±0.2 THRU', '2x 80 ±0.2', '80 ±0.2 (2 places)', '80 ±0.2 TYP.', '８０±０．２', '80\u00a0±\t0.2\n', '80. ±0.2', '80 plus or minus 0.2', '80 O.D. ±0.2', 'L=80±0.2', '80 nom. ±0.2', '80 ±0.2.']],
  [79.9, 80.3, ['80 +0.3/-0.1', '80 -0.1/+0.3', '80+0.3-0.1', '80 +0,3 −0,1', '80 (+0.3 / –0.1)', '80 +0.3, -0.1', '80 +0,3,-0,1', '80 +.3;-.1', '80 +0.3\\-0.1', '80 + 0.3 - 0.1 mm', '80 +300/-100 um', '80 -0.1 to +0.3']],
  [80, 80.03, ['80 +0.03', '80+0.03/0', '80 +0.03/-0', '80 +0.03 -0.00', '80 0/+0.03', '80 +0.03 0', '80 -0/+0.03', '80 H7', '80H7', 'Ø80 H 7', '80 mm H7', '80 H7 mm', '80 (H7)', 'H7 Ø80', '80 H7 (+0.030/0)', '80 H7 +0.03', '80 H7 (80.000/80.030)', '80 +0.03/0 (H7)', '80 H7 Ⓔ']],
  [79.95, 80, ['80 -0.05', '80-0.05', '80 - 0.05', '80 0/-0.05', '80 0 -0.05', '80 +0/-0.05', '80 -0.05/0', '80 −0,05']],
  [79.94, 79.97, ['80 -0.03/-0.06', '80 -0.06 -0.03', '80 f7', '79.94/79.97', '79.97 / 79.94', '79.94-79.97', '79.97-79.94', '79,94 – 79,97', '79.97 -79.94', '79.94 to 79.97', '79.94...79.97', '79.94~79.97', 'Ø79.94/Ø79.97', '79.97\n79.94', '79.94 min 79.97 max', 'MAX 79.97 / MIN 79.94', '≥79.94 ≤79.97']],
  [12.45, 12.5, ['12.50-0.05', '12.50-.05', '12.50/12.45']],
  [12, 12.25, ['12.25-.25', '12.25 -.25']],
  [80.011, 80.03, ['80 m6', '80m6']],
  [79.985, 80.015, ['80 JS7', '80 Js7', '80 js7']],
  [0, 0.04, ['0-0.04', '0/0.04', '0 to 0.04']],
  [null, 0.04, ['0.04 MAX', 'max 0.04', 'Max: 0.04', 'max = 0.04', 'Max. 0,04', 'max.04', '0.04max.', '.04 maximum', '≤0.04', '<= 0.04 mm', '0.04 TIR', '0.04 TIR max', 'R0.04 max']],
  [6, null, ['6 min', '6min', 'minimum 6', '6 mm MIN.', '≥ 6', '>=6']],
  [null, null, ['(64)', '( Ø64 )', 'Ø(64)', '(64 mm)', '64 REF.', 'ref 64', '64 (ref)', '(64) ref', '[64]', '64 BSC', '(R64)']],
  [63.7, 64.3, ['64', 'Ø64 mm'], { generalTolerance: 'm' }],
  [63.7, 64.3, ['64 ISO 2768-m', '64 (ISO 2768-mK)'], { generalTolerance: 'c' }],
  [0.45, 0.55, ['0.5'], { generalTolerance: 'f' }],
  [63.9, 64.1, ['64 ±0.1'], { generalTolerance: 'v' }],
  [63.373, 63.627, ['2.500" ±.005', '2.500 ±.005 in', '2.5in +/-0.005in', '2.5″ ±.005″', "2.5'' ±.005", '2-1/2" ±.005', '2 1/2 inch ±.005', '2½” ±5 thou', '2.495/2.505"', '2.5" ±0.127 mm']],
  [63.103125, 63.896875, ['2-1/2 ±1/64', '2 1/2 +1/64-1/64', '2½ +1/64/-1/64', '2-31/64 to 2-33/64'], INCH],
  [50.403125, 50.8, ['2 -1/64', '2 +0-1/64', '2 0/-1/64'], INCH],
  [18.923, 19.177, ['3/4 ±.005', '¾ ±.005', '.745-.755'], INCH],
  [79.8, 80.2, ['80 ±0.2 mm', '80 mm ±0.2'], INCH],
  [1249.5, 1250.5, ['1,250.0 ±0.5', '1.250,0 ±0,5', '1250 ±0.5']],
  [2.025, 2.225, ['2,125 ±0,1', '2.125 ±0.1'], { decimalMark: ',' }],
];

// prettier-ignore
const REFUSALS = [
  [/as the drawing shows/, ['', '  ', null]],
  [/No tolerance/, ['64', 'Ø64 mm']],
  [/2\.125.*2125/, ['2,125 ±0.1']],
  [/pair of fits/, ['80 H7/g6', '80H7g6', '80 H7-g6']],
  [/not an ISO 286 class/, ['80 q6', '80 H99', '1e3', '80 jS7']],
  [/table has/, ['3151 H7', '10 t6', '2900 g5']],
  [/not what the numbers/, ['80 H7 (+0.035/0)', '80 h7 ±0.1']],
  [/thread/, ['M16', 'M16x1.5-6g', '1/2-13 UNC', 'G1/2', 'Tr20x4', '4x M8', '1/2"-13']],
  [/angle/, ['45° ±1°', '2 x 45°']],
  [/more than one size/, ['50x30', '50 x 30 ±0.1', '50.8 [2.0]']],
  [/which side/, ['80 0.1', '80 +0.03/0.01', '80 0.2/-0.1']],
  [/limits or a deviation/, ['10-5', '0.1 - 0.05', '80/0.05', '0.5 -0.8']],
  [/short for (1\.249|25\.38|1\.250|20\.08)\b/, ['1.250/.249"', '25.40/38', '1.248-.250"', '20.06/08']],
  [/fraction or two limits/, ['3/8', '1/3"']],
  [/Fractions are inch/, ['2-1/2 ±1/64']],
  [/same/, ['80 +0.1/+0.1']],
  [/size is missing/, ['±0.1', 'H7', 'mm']],
  [/more than zero/, ['0 ±0.1', '-5 ±0.1', '0 max']],
  [/below zero/, ['5 ±10']],
  [/stops short/, ['80 ±', '80 +0.1/']],
  [/minimum is larger/, ['81 min 80 max']],
  [/reference size has no/, ['(80 ±0.1)', '80 ±0.1 ref']],
  [/counts as in/, ['<0.05']],
  [/not part of/, ['80 ±0.1 cm', '80² ±1', '80 ±1%', '12abc', '80 ±0.2x', '120 m']],
  [/known notation/, ['80 ±0.1 ±0.2', '1 250 ±0.5', '(80', '80 ±0.1 max']],
  [/go up to/, ['1000001 ±1']],
  [/at most 200/, ['1'.repeat(5_000_000)]],
  [/covers 3 to 4000/, ['2', '4001'], { generalTolerance: 'v' }],
  [/not an ISO 2768 class/, ['64'], { generalTolerance: 'x' }],
  [/limits or a deviation/, ['2 - 1/4'], INCH],
];

describe('a callout', () => {
  for (const [lower, upper, spellings, options] of SPELLINGS) {
    test(`${spellings[0]} and its other spellings give ${lower} to ${upper}`, () => {
      for (const text of spellings) {
        let read;
        assert.doesNotThrow(() => (read = parseCallout(text, options)), text);
        assert.deepEqual([text, read.lowerMm, read.upperMm], [text, lower, upper]);
      }
    });
  }

  for (const [cause, spellings, options] of REFUSALS) {
    test(`is refused with ${cause}`, () => {
      for (const text of spellings) {
        assert.throws(() => parseCallout(text, options), cause, text?.slice(0, 40));
      }
    });
  }

  test('of two limits has their middle as its nominal', () => {
    assert.equal(parseCallout('79.94/79.97').nominalMm, 79.955);
  });

  test('of any text gives ordered limits or a worded refusal', () => {
    const piece = fc.constantFrom(
      ...'0 1 25 . , + - ± / ( ) " Ø ½ x H7 g6 max min ref to mm in'.split(' '),
      ' ',
    );
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: piece, maxLength: 9 }));
    const check = (typed, unit) => {
      let read;
      try {
        read = parseCallout(typed, { unit, generalTolerance: 'm' });
      } catch (error) {
        assert.equal(error.constructor, Error, error.stack);
        return assert.doesNotMatch(error.message, /big\.js|undefined/);
      }
      assert.ok(read.nominalMm > 0 && Number.isFinite(read.nominalMm));
      return assert.ok((read.lowerMm ?? 0) <= (read.upperMm ?? Infinity));
    };
    fc.assert(
      fc.property(text, fc.constantFrom('mm', 'in'), (...input) => void check(...input)),
      { seed: 286, numRuns: 20_000 },
    );
  });
});
