// Sign-in codes through a real SMTP server on loopback.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { openShop } from '../support/shop.js';

async function openShopWithMail(t) {
  const inbox = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _, done) =>
      done(address.startsWith('full') && new Error('Mailbox full')),
    async onData(stream, { envelope }, done) {
      inbox.push({ to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  t.after(() => smtp.close());
  const SMTP_URL = `smtp://shop:p%40ss@127.0.0.1:${smtp.server.address().port}`;
  const shop = await openShop(t, { env: { SMTP_URL, MAIL_FROM: 'Job cards <jobs@shop.example>' } });
  const boss = await shop.signIn('boss@shop.example');
  return { shop, boss, inbox, ask: (email) => shop.call('POST', '/auth/code', { email }) };
}

test('the first code goes only to the console, and later ones only by mail', async (t) => {
  const { shop, boss, inbox, ask } = await openShopWithMail(t);
  assert.deepEqual([boss.user.role, inbox], ['supervisor', []]);
  assert.deepEqual((await ask('welder@shop.example')).body, { delivery: 'mail' });
  const [, code] = /code is (\d{6})/.exec(inbox[0].raw);
  assert.equal((await shop.signIn('welder@shop.example', code)).user.email, 'welder@shop.example');
  assert.equal(shop.printed.length, 1);
});

test('a mail failure is told to the person and to the console', async (t) => {
  const { shop, ask } = await openShopWithMail(t);
  const { status, body } = await ask('full@shop.example');
  assert.deepEqual([status, body.code], [502, 'mail_failed']);
  assert.match(shop.faults[0], /full@shop\.example.*Mailbox full/);
});

test('nothing typed can add a recipient, a header or markup to the mail', async (t) => {
  const { boss, inbox, ask } = await openShopWithMail(t);
  for (const email of [
    'a@shop.example\r\nBcc: b@shop.example',
    'a@shop.example, b@shop.example',
    '"<b>x</b>" <a@shop.example>',
  ]) {
    assert.equal((await ask(email)).status, 422);
  }
  const email = "o'neil+bay&2@shop.example";
  await boss.call('POST', '/users', { email, name: '<b>"Bay" 2</b>', role: 'operator' });
  await ask(email);
  assert.deepEqual(
    inbox.map(({ to }) => to),
    [[email]],
  );
  assert.match(inbox[0].raw, /^Content-Type: text\/plain/m);
  assert.doesNotMatch(inbox[0].raw, /<b>/);
});
