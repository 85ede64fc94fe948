// Serves stand-ins to a jest run, which would otherwise have to compile the whole server.
import { openStandIn } from '../standIn.js';

let standIn;

// Each message closes the last shop and answers with the address of a fresh one.
process.on('message', async () => {
  standIn?.app.server.closeAllConnections();
  await standIn?.close();
  standIn = await openStandIn({ output: { log() {}, error: console.error } });
  process.send(await standIn.listen());
});
process.on('disconnect', () => process.exit());
