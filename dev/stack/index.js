import { mkdir, rm } from 'node:fs/promises';
import { inProject } from '../../scripts/paths.js';
import { startServer } from '../server/index.js';
import { stack } from './current.js';
import { startEmulators } from './emulators.js';

export const dataFolder = inProject('.data', stack.name);

/** Starts the dev server and the emulators. Without `keepData`, they start empty. */
export async function startBackend({ keepData = false } = {}) {
  if (!keepData) await rm(dataFolder, { recursive: true, force: true });
  await mkdir(dataFolder, { recursive: true });
  await startServer(dataFolder);
  const emulators = await startEmulators(dataFolder, { keepData });
  return { ...emulators, startAgain: () => startEmulators(dataFolder, { keepData }) };
}
