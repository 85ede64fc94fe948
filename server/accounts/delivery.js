// Gets a sign-in code to whoever asks for one: by mail, or on the server's console.
import { hasMailbox } from '../../domain/account.js';
import { Refusal } from '../../domain/refusal.js';
import { accountWords } from '../../locales/accounts.js';
import { countCodeRequest, drawCode, forgetCodeRequest, makeCode } from './codes.js';
import { inTurn } from './inTurn.js';
import { findUser, hasSupervisor } from './users.js';

/** Answers with the way that it went, 'mail' or 'console'. */
export async function deliverCode({ db, mail, output }, email) {
  if (!hasMailbox(email)) throw new Refusal(422, 'no_mailbox', accountWords.noMailbox);
  const { request, shown } = await inTurn(db, async (trx) => ({
    request: await countCodeRequest(trx, email),
    // Whoever verifies first runs the shop, so that must be someone who can see the console.
    shown: !(mail && (await hasSupervisor(trx))) && (await makeCode(trx, email, 'requested')),
  }));
  if (shown) {
    output.log(accountWords.consoleCode(email, shown.code));
    return 'console';
  }
  const code = drawCode();
  try {
    await mail.sendCode({ email, siteId: (await findUser(db, 'email', email))?.siteId }, code);
  } catch (error) {
    await inTurn(db, (trx) => forgetCodeRequest(trx, request));
    throw error;
  }
  // Only now, or a failing mail server would give a stranger codes to guess at without limit.
  await inTurn(db, (trx) => makeCode(trx, email, 'requested', code));
  return 'mail';
}
