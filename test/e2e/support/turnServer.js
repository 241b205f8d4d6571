import { ok } from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { connect } from 'node:net';
import { join } from 'node:path';
import { execa } from 'execa';
import which from 'which';
import { waitUntil } from '../../support/world.js';
import { stack } from '../../../dev/stack/current.js';

const LOOPBACK = '127.0.0.1';
// The stack uses no ports at offsets 12 to 29 from its web port.
const LISTENING_PORT = stack.ports.web + 12;
const RELAY_PORT_MIN = stack.ports.web + 14;
const RELAY_PORT_MAX = stack.ports.web + 29;

async function checkListening() {
  const socket = connect(LISTENING_PORT, LOOPBACK);
  await once(socket, 'connect');
  socket.destroy();
}

/**
 * Starts coturn, listening on and relaying to loopback only, with its files in `outputDirectory`. Returns the backend
 * `settings` for relay-only calls through it, and `stop`.
 */
export async function startTurnServer(outputDirectory) {
  const executable = await which('turnserver', { nothrow: true });
  ok(executable, 'The @relay journey needs `turnserver`, from the coturn package, on PATH.');
  await mkdir(outputDirectory, { recursive: true });
  const secret = randomUUID();
  const server = execa(
    executable,
    [
      '-n',
      `--listening-ip=${LOOPBACK}`,
      `--listening-port=${LISTENING_PORT}`,
      `--relay-ip=${LOOPBACK}`,
      `--min-port=${RELAY_PORT_MIN}`,
      `--max-port=${RELAY_PORT_MAX}`,
      '--denied-peer-ip=0.0.0.0-255.255.255.255',
      `--allowed-peer-ip=${LOOPBACK}`,
      '--allow-loopback-peers',
      '--no-multicast-peers',
      '--use-auth-secret',
      `--static-auth-secret=${secret}`,
      '--realm=porchlight.test',
      '--no-cli',
      '--no-tls',
      '--no-dtls',
      '--no-rfc5780',
      '--simple-log',
      `--log-file=${join(outputDirectory, 'turnserver.log')}`,
      `--pidfile=${join(outputDirectory, 'turnserver.pid')}`,
      `--userdb=${join(outputDirectory, 'turnserver.sqlite')}`,
    ],
    { reject: false, stdio: 'ignore' },
  );
  await waitUntil(checkListening);

  return {
    settings: {
      TURN_URLS: `turn:${LOOPBACK}:${LISTENING_PORT}`,
      TURN_SECRET: secret,
      TURN_RELAY_ONLY: 'true',
    },
    async stop() {
      server.kill('SIGKILL');
      await server;
    },
  };
}
