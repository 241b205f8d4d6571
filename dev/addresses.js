const OFFSETS = {
  web: 0,
  server: 1,
  auth: 2,
  firestore: 3,
  functions: 4,
  hub: 5,
  logging: 6,
  websocket: 7,
  eventarc: 8,
  tasks: 9,
};

/** Where everything of one stack listens. All of it follows from the app's own port. */
export function addressesFor(port, host = '127.0.0.1') {
  const ports = Object.fromEntries(Object.entries(OFFSETS).map(([name, offset]) => [name, port + offset]));
  const urls = Object.fromEntries(
    Object.entries(ports).map(([name, each]) => [name, `http://${host}:${each}`]),
  );
  const projectId = `demo-porchlight-${port}`;
  return { host, ports, urls, projectId, firebase: { projectId, apiKey: 'emulator' } };
}
