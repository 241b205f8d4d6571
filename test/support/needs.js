import { once } from 'node:events';
import { existsSync, globSync, statSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import express from 'express';
import { stack } from '../../dev/stack/current.js';
import { exportApp } from '../../dev/stack/expo.js';
import { startBackend } from '../../dev/stack/index.js';
import { findChromium, isFree, requireFreePorts } from '../../dev/stack/prerequisites.js';
import { inProject } from '../../scripts/paths.js';
import { createEmulatorRouter } from './emulatorControl.js';

const WEB = inProject('dev/app/dist', stack.name);
const APP_SOURCES = [
  'mobile/{src,assets,public}/**',
  '{mobile,dev,dev/app}/*.js',
  'core/**',
  'package-lock.json',
];

/** Starts this stack's emulators, unless `npm run test:stack` already has. */
async function backend() {
  const { web, ...ports } = stack.ports;
  if (!(await isFree(stack.host, ports.hub)) && existsSync(inProject(`.firebase.${stack.name}.json`)))
    return null;
  await requireFreePorts({ ...stack, ports });
  return startBackend();
}

/** Builds the web app if its source has changed, and serves it. */
async function web() {
  findChromium();
  await requireFreePorts({ ...stack, ports: [stack.ports.web] });
  const page = join(WEB, 'index.html');
  const builtAt = statSync(page, { throwIfNoEntry: false })?.mtimeMs ?? 0;
  if (
    globSync(APP_SOURCES, { cwd: inProject() }).some((file) => statSync(inProject(file)).mtimeMs > builtAt)
  ) {
    const began = new Date();
    await exportApp(WEB);
    utimesSync(page, began, began);
  }
  const app = express().use(
    createEmulatorRouter(() => started.backend),
    express.static(WEB),
    (_, response) => response.sendFile('index.html', { root: WEB }),
  );
  await once(app.listen(stack.ports.web, stack.host), 'listening');
}

const STARTERS = { backend, web };
const started = {};

/** Starts each of 'backend' and 'web' at most once. */
export const provide = (needs) => Promise.all(needs.map((need) => (started[need] ??= STARTERS[need]())));
