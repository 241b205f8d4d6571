import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import cors from 'cors';
import express from 'express';
import { stack } from '../stack/current.js';

/** The home of the stand-ins that need an address. Each file in routes/ is served under its own name. */
export async function startServer(dataFolder) {
  const app = express();
  app.use(cors({ origin: [stack.urls.web, `http://localhost:${stack.ports.web}`] }));
  for (const file of await readdir(new URL('routes', import.meta.url))) {
    const { default: makeRouter } = await import(`./routes/${file}`);
    app.use(`/${file.replace('.js', '')}`, await makeRouter({ dataFolder }));
  }
  await once(app.listen(stack.ports.server, stack.host), 'listening');
}
