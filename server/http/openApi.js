// Serves /openapi.json, generated from the same schemas that check the requests.
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const refusal = z
  .looseObject({ code: z.string(), message: z.string() })
  .describe('A refusal or a failure. A 409 also carries `current`, the server’s copy');

// A route may give an `answer` in place of a `response`, to be described without being checked.
function withAnswers({ schema: { answer = z.looseObject({}), ...schema } = {}, ...route }) {
  const response = { ...(schema.response ?? { '2xx': answer }), default: refusal };
  return jsonSchemaTransform({ ...route, schema: { ...schema, response } });
}

export async function describeApi(app, version) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Welding Job Tracker', version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: withAnswers,
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
