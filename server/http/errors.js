// Every failure is answered as { code, message }. What is our fault is a 5xx, which phones retry.
import { Refusal } from '../../domain/refusal.js';
import { serverWords } from '../../locales/server.js';
import { isDiskFull } from '../state/disk.js';

function describeIssue({ instancePath, message }) {
  const field = instancePath.slice(1).replaceAll('/', '.');
  return new Refusal(422, 'invalid', field ? `${field}: ${message}` : message, { field });
}

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.validation) return describeIssue(error.validation[0]);
  if (error.statusCode === 413) return new Refusal(413, 'too_large', serverWords.tooLarge);
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(error.statusCode, 'bad_request', serverWords.unreadable);
  }
  return null;
}

const asFault = (error) =>
  isDiskFull(error)
    ? new Refusal(507, 'disk_full', serverWords.diskFull)
    : new Refusal(500, 'server_error', serverWords.failed);

export function answerError(error, request, reply) {
  const refusal = asRefusal(error);
  // The route's pattern is logged, never its address, headers or body, which may hold secrets.
  if (!refusal) {
    request.server.output.error(`${request.method} ${request.routeOptions.url}: ${error.stack}`);
  }
  const { status, body } = refusal ?? asFault(error);
  // Hanging up on a caller who is still sending would show as a network fault, and be retried.
  if (status === 413) reply.removeHeader('connection');
  if (body.retryAfter) reply.header('retry-after', body.retryAfter);
  return reply.code(status).send(body);
}

export async function answerNoSuchRoute() {
  throw new Refusal(404, 'no_such_route', serverWords.noSuchRoute);
}
