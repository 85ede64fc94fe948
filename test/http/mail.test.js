// Sign-in codes through a real SMTP server on loopback.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { stateWords } from '../../locales/server.js';
import { makeCode } from '../../server/accounts/codes.js';
import { inTurn } from '../../server/accounts/inTurn.js';
import { addSite } from '../../server/accounts/sites.js';
import { openShop } from '../support/shop.js';

async function openShopWithMail(t) {
  const inbox = [];
  const account = { password: 'p@ss' };
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _, done) =>
      password === account.password
        ? done(null, { user: username })
        : done(new Error('Wrong password')),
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
  return { shop, boss, inbox, account, ask: (email) => shop.call('POST', '/auth/code', { email }) };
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

test('a mail that fails uses up no try, and does not cancel the code that did arrive', async (t) => {
  const { shop, inbox, account, ask } = await openShopWithMail(t);
  const email = 'welder@shop.example';
  const statusesOf = async (count) =>
    (await Promise.all(Array.from({ length: count }, () => ask(email)))).map((one) => one.status);
  await ask(email);
  const delivered = await shop.db.selectFrom('signInCodes').selectAll().execute();

  account.password = 'changed';
  for (let round = 0; round < 2; round++)
    assert.deepEqual(await statusesOf(4), [502, 502, 502, 502]);
  assert.deepEqual(await shop.db.selectFrom('signInCodes').selectAll().execute(), delivered);

  account.password = 'p@ss';
  assert.deepEqual((await statusesOf(5)).sort(), [200, 200, 200, 200, 429]);
  assert.equal(inbox.length, 5);
});

test('supervisors see a failing mail server, and only their own site’s refused address', async (t) => {
  const { shop, boss, account, ask } = await openShopWithMail(t);
  await inTurn(shop.db, (trx) => addSite(trx, 'North', { email: 'north@shop.example' }));
  const { code } = await makeCode(shop.db, 'north@shop.example', 'issued');
  const north = await shop.signIn('north@shop.example', code);
  const problems = () =>
    Promise.all(
      [boss, north].map(async (who) => (await who.call('GET', '/server')).body.mail.problem),
    );

  await ask('full-stranger@shop.example');
  assert.deepEqual(await problems(), [null, null]);
  await north.call('POST', '/users', { email: 'full@shop.example', role: 'operator' });
  await ask('full@shop.example');
  assert.deepEqual(await problems(), [null, stateWords.addressRefused('full@shop.example')]);

  account.password = 'changed';
  await ask('north@shop.example');
  assert.deepEqual(await problems(), Array(2).fill(stateWords.mailFaults.EAUTH));
  account.password = 'p@ss';
  await north.call('POST', '/server/check');
  assert.deepEqual(await problems(), [null, null]);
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
