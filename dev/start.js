import { MINUTE } from '@porchlight/core/time';
import { AGENT_EMAIL } from './agents.js';
import { describeLogins, seedSample } from './sample/index.js';
import { stack } from './stack/current.js';
import { serveApp } from './stack/expo.js';
import { startBackend } from './stack/index.js';
import { main, onExit } from './stack/lifetime.js';
import { requireFreePorts, warnOfOldNode } from './stack/prerequisites.js';

// The emulator never fires a schedule, so we keep its clock.
function keepClock() {
  const sweep = `${stack.urls.functions}/${stack.projectId}/us-central1/porchlight-sweep-0`;
  const tick = () =>
    fetch(sweep, { method: 'POST' }).catch((error) =>
      console.error('Timed jobs did not run:', error.message),
    );
  const timer = setInterval(tick, MINUTE);
  onExit(() => clearInterval(timer));
}

async function startSeeded() {
  const backend = await startBackend({ keepData: true });
  await seedSample();
  return backend;
}

await main(async () => {
  warnOfOldNode();
  await requireFreePorts(stack);
  console.log('Starting Porchlight. The first time takes a minute or two.');
  const [backend, app] = await Promise.all([startSeeded(), serveApp()]);
  keepClock();
  console.log(`
Porchlight is ready.

  App            ${stack.urls.web}
  Mailbox        ${stack.urls.server}/mailbox   (sign-in codes and invites arrive here)
  Support desk   ${stack.urls.server}/support/   (sign in as ${AGENT_EMAIL})
  App store      ${stack.urls.server}/store   (renew, expire or refund a test purchase)
  Backend log    ${backend.logFile}

${describeLogins()}

Ctrl-C stops everything and keeps your data.`);
  return Promise.race([backend.ended, app.ended]);
});
