// Turns what the app printed into a PDF, and a PDF's pages into text and pictures, with Poppler.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

const WORD_BOX = /<word xMin="([\d.]+)" yMin="([\d.]+)" xMax="([\d.]+)" [^>]*>([^<]*)/g;
const MARGIN_POINTS = 30;

function poppler(tool, args, input) {
  try {
    return execFileSync(tool, args, { input, maxBuffer: 2 ** 26 });
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
    throw new Error(`Install Poppler (poppler-utils) for ${tool}.`, { cause: error });
  }
}

export async function putOnPaper(context, html) {
  const sheet = await context.newPage();
  await sheet.setContent(html);
  const pdf = await sheet.pdf({ preferCSSPageSize: true });
  await sheet.close();
  return { html, ...paperOf(pdf) };
}

export function paperOf(pdf) {
  const info = String(poppler('pdfinfo', ['-'], pdf));
  const points = /Page size: +([\d.]+) x ([\d.]+)/.exec(info).slice(1);
  const pages = Number(/Pages: +(\d+)/.exec(info)[1]);
  // 203 dots an inch is what a common label printer makes.
  const picture = ({ page = 1, dpi = 203 } = {}) =>
    poppler('pdftoppm', ['-png', '-singlefile', '-r', `${dpi}`, '-f', `${page}`, '-'], pdf);
  return {
    pages,
    picture,
    sizeMm: points.map((length) => Math.round((length * 25.4) / 72)),
    text: String(poppler('pdftotext', ['-layout', '-', '-'], pdf)),

    /** The words that run into their neighbour on a line, or into the margin. */
    strays() {
      const boxes = String(poppler('pdftotext', ['-bbox', '-', '-'], pdf));
      const words = [...boxes.matchAll(WORD_BOX)].map(([, left, top, right, word]) => ({
        left: +left,
        top: +top,
        right: +right,
        word,
      }));
      const runsInto = (one, next) =>
        next?.top === one.top && next.left > one.left && next.left < one.right - 1;
      return words
        .filter((one, at) => one.right > points[0] - MARGIN_POINTS || runsInto(one, words[at + 1]))
        .map(({ word }) => word);
    },

    /** With SHOTS set to a folder, saves each page there. */
    shots(name) {
      for (let page = 1; process.env.SHOTS && page <= pages; page += 1) {
        const file = path.join(process.env.SHOTS, `${name}-${page}.png`);
        writeFileSync(file, picture({ page, dpi: 110 }));
      }
    },
  };
}
