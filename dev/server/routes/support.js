import { join } from 'node:path';
import { Router, static as serveStatic } from 'express';
import { buildSupportDesk } from '../../../scripts/supportBundle.js';
import { stack } from '../../stack/current.js';

/** Serves the support desk against this stack's emulators, rebuilding it on each page load. */
export default function createSupportRouter({ dataFolder }) {
  const outputDirectory = join(dataFolder, 'support');
  return Router()
    .get('/', async (_request, _response, next) => {
      await buildSupportDesk('dev/support', outputDirectory, { PORCHLIGHT_PORT: stack.ports.web });
      next();
    })
    .use(serveStatic(outputDirectory));
}
