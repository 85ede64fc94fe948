// People with no mailbox, who get in by an issued code alone.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { openShop } from '../support/shop.js';

async function openWithBoss(t) {
  const shop = await openShop(t);
  const boss = await shop.signIn('boss@shop.example');
  const add = (name, more, by = boss) =>
    by.call('POST', '/users', { name, role: 'operator', ...more });
  async function invite({ id }) {
    const { email, code } = (await boss.call('POST', `/users/${id}/code`)).body;
    return shop.signIn(email, code);
  }
  return { shop, boss, add, invite };
}

test('a name is enough to be added and invited, and no code can be asked for', async (t) => {
  const { shop, add, invite } = await openWithBoss(t);
  const { body: added } = await add('José  O’Neil');
  assert.equal(added.email, 'jose.o.neil@no-mailbox.invalid');
  assert.equal((await invite(added)).user.id, added.id);

  const asked = await shop.call('POST', '/auth/code', { email: added.email });
  assert.deepEqual([asked.status, asked.body.code], [422, 'no_mailbox']);
  assert.equal((await add('', { email: null })).status, 422);
});

test('two people never share an account, whatever their names', async (t) => {
  const { shop, add } = await openWithBoss(t);
  const north = await shop.openSite('North', 'north@shop.example');
  const added = [await add('Иван'), await add('Олег'), await add('Bay 2'), await add('Bay-2')];
  added.push(await add('Bay 2', {}, north));
  assert.deepEqual(
    added.map(({ body }) => body.email.split('@')[0]),
    ['user', 'user2', 'bay.2', 'bay.22', 'bay.23'],
  );
  assert.equal(new Set(added.map(({ body }) => body.id)).size, 5);
  assert.equal((await add(' bay  2')).body.code, 'name_taken');

  const id = randomUUID();
  assert.deepEqual((await add('Bay 3', { id })).body, (await add('Bay 3', { id })).body);
});

test('added again after a restore, they have the id that their unsent work names', async (t) => {
  const { shop, add } = await openWithBoss(t);
  const { body: before } = await add('Олег');
  await shop.db.deleteFrom('accountEvents').execute();
  await shop.db.deleteFrom('users').where('id', '=', before.id).execute();
  const [other, again] = [await add('Иван'), await add('олег')];
  assert.notEqual(other.body.id, before.id);
  assert.equal(again.body.id, before.id);
});

test('gaining a mailbox keeps the session, and losing one ends it', async (t) => {
  const { boss, add, invite } = await openWithBoss(t);
  const { body: added } = await add('Bay 2');
  const phone = await invite(added);
  let { version } = added;
  async function give(email) {
    const { body } = await boss.call('PUT', `/users/${added.id}`, { version, email });
    version = body.version;
    return [body.email, (await phone.call('GET', '/me')).status];
  }
  assert.deepEqual(await give(null), [added.email, 200]);
  assert.deepEqual(await give('bay2@shop.example'), ['bay2@shop.example', 200]);
  assert.deepEqual(await give(null), [added.email, 401]);
});
