// Runs the object store contract on the production S3 adapter against a real SeaweedFS. Needs `weed` on PATH.
import '../support/testStack.js';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import { execa } from 'execa';
import { createObjects } from '../../backend/services/objects.js';
import { expectSuccess } from '../../backend/services/settings.js';
import { stack } from '../../dev/stack/current.js';
import { isFree } from '../../dev/stack/prerequisites.js';
import { testObjectStoreContract } from '../support/objectStoreContract.js';

const HOST = '127.0.0.1';
const STARTUP_TIMEOUT_MS = 120_000;

// The test stack's own services use offsets below 20. Each server's gRPC port follows its HTTP port.
const FIRST_PORT = stack.ports.web + 20;
const HTTP_PORTS = { master: FIRST_PORT, volume: FIRST_PORT + 2, filer: FIRST_PORT + 4, s3: FIRST_PORT + 6 };

const BUCKET_URL = `http://${HOST}:${HTTP_PORTS.s3}/porchlight`;
const accessKeyId = 'contract-test';
const secretAccessKey = randomUUID();

let dataDirectory;
let server;

async function buildServerArguments() {
  const configPath = join(dataDirectory, 's3.json');
  const credentials = [{ accessKey: accessKeyId, secretKey: secretAccessKey }];
  const identity = { name: 'porchlight', credentials, actions: ['Admin', 'Read', 'Write', 'List'] };
  await writeFile(configPath, JSON.stringify({ identities: [identity] }));
  return [
    'server',
    `-dir=${dataDirectory}`,
    `-ip=${HOST}`,
    `-ip.bind=${HOST}`,
    ...Object.entries(HTTP_PORTS).flatMap(([name, port]) => [
      `-${name}.port=${port}`,
      `-${name}.port.grpc=${port + 1}`,
    ]),
    '-master.telemetry=false',
    '-master.peers=none',
    '-master.volumeSizeLimitMB=64',
    '-volume.max=32',
    '-s3',
    `-s3.config=${configPath}`,
    `-s3.allowedOrigins=${stack.urls.web}`,
    '-s3.port.iceberg=0',
  ];
}

/** Retries until the bucket exists and accepts a write. Throws after `STARTUP_TIMEOUT_MS` or once `signal` aborts. */
async function createBucket(signal) {
  const client = new AwsClient({
    accessKeyId,
    secretAccessKey,
    service: 's3',
    region: 'us-east-1',
    retries: 0,
  });
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  for (;;) {
    try {
      await client.fetch(BUCKET_URL, { method: 'PUT' });
      expectSuccess(
        'object store',
        await client.fetch(`${BUCKET_URL}/ready`, { method: 'PUT', body: 'ready' }),
      );
      return;
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(250, undefined, { signal });
    }
  }
}

before(async () => {
  if (!(await isFree(HOST, HTTP_PORTS.s3))) throw new Error(`Port ${HTTP_PORTS.s3} is in use.`);
  dataDirectory = await mkdtemp(join(tmpdir(), 'porchlight-seaweedfs-'));
  server = execa('weed', await buildServerArguments(), { cwd: dataDirectory, reject: false });
  const exitController = new AbortController();
  server.then(({ message }) => exitController.abort(new Error(`SeaweedFS exited: ${message}`)));
  await createBucket(exitController.signal);
});

after(async () => {
  if (!server) return;
  server.kill('SIGKILL');
  await server;
  await rm(dataDirectory, { recursive: true });
});

const store = createObjects({
  S3_BUCKET_URL: BUCKET_URL,
  S3_ACCESS_KEY_ID: accessKeyId,
  S3_SECRET_ACCESS_KEY: secretAccessKey,
});
testObjectStoreContract(store, stack.urls.web);
