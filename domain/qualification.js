// Whether a weld line was made after its welder's qualification ran out.
import { asItStood } from './setupHistory.js';

const MINUTE_MS = 60_000;

// A welder may still weld on the last day.
export const hasLapsed = (qualifiedUntil, onDay) =>
  Boolean(qualifiedUntil) && onDay > qualifiedUntil;

// The day where the author stood. A phone gives its offset, and a program writes one in the time.
function dayOfWeld({ loggedAt, utcOffsetMin }, payload) {
  if (utcOffsetMin === null) return (payload.loggedAt?.trim() || loggedAt).slice(0, 10);
  return new Date(Date.parse(loggedAt) + utcOffsetMin * MINUTE_MS).toISOString().slice(0, 10);
}

// What Setup is given later changes no verdict. A phone that had missed a renewal saw the earlier
// day, and one that had missed a withdrawal must not hide it.
async function lastDay(context, line, before) {
  if (line.welderId === before?.welderId) return before.welderQualifiedUntil;
  const welder = await asItStood(context, 'welder', line.welderId, line.createdAt);
  const days = [welder?.qualifiedUntil, !before && line.welderQualifiedUntil];
  return days.filter(Boolean).sort()[0] ?? null;
}

/** { welderQualifiedUntil, welderLapsed }. Only another welder or time has a line judged again. */
export async function judgeWelder(context, line, before, payload) {
  const welderQualifiedUntil = await lastDay(context, line, before);
  const stands = line.welderId === before?.welderId && line.loggedAt === before.loggedAt;
  const welderLapsed = stands
    ? Boolean(before.welderLapsed)
    : hasLapsed(welderQualifiedUntil, dayOfWeld(line, payload));
  return { welderQualifiedUntil, welderLapsed };
}
