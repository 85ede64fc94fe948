// What a request for the workbook holds, for the app, the route and the command alike.
import { z } from 'zod';
import { problemWords } from '../locales/fields.js';
import { workbookProblems as says } from '../locales/workbook.js';

export const WORKBOOK_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const zoneNamed = (timeZone) => Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;

export const ownZone = () => zoneNamed() ?? 'UTC';

function isZone(name) {
  try {
    return Boolean(zoneNamed(name));
  } catch {
    return false;
  }
}

const orBlank = (schema, description) =>
  z.preprocess((given) => given || undefined, schema.optional()).describe(description);

export const workbookRequest = z
  .object({
    from: orBlank(z.iso.date(problemWords.day), 'The first day'),
    to: orBlank(z.iso.date(problemWords.day), 'The last day'),
    zone: orBlank(
      z.string(says.zone).refine(isZone, says.zone),
      'The time zone of the days and of every time. By default, the server’s',
    ),
  })
  .refine(({ from, to }) => !(to < from), { message: says.reversed, path: ['to'] });
