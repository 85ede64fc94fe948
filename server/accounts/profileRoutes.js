// What any signed-in person may ask about their own account, with or without a role.
import { signedInUser } from './schemas.js';

export async function profileRoutes(app) {
  app.get(
    '/me',
    { schema: { tags: ['Profile'], summary: 'Who is signed in', response: { 200: signedInUser } } },
    async ({ user }) => user,
  );
}
