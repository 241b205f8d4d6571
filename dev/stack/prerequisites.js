import { existsSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { execa } from 'execa';
import which from 'which';

/** Something for the developer to put right, told in one line. */
export class SetupProblem extends Error {}

export function warnOfOldNode() {
  if (parseInt(process.versions.node, 10) < 24)
    console.warn(`Porchlight is tested on Node 24; this is ${process.version}.`);
}

export async function requireFirebase(options) {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new SetupProblem('The Firebase CLI is missing. Install it with: npm install -g firebase-tools');
  }
  const [cli, java] = await Promise.all([
    execa('firebase', ['--version'], options),
    execa('java', ['-version'], { reject: false }),
  ]);
  const needed = parseInt(cli.stdout, 10) >= 15 ? 21 : 11;
  const found = Number(java.stderr?.match(/version "(?:1\.)?(\d+)/)?.[1]);
  if (!(found >= needed)) {
    throw new SetupProblem(
      `Firebase CLI ${cli.stdout} needs Java ${needed} or newer; ${found ? `this is Java ${found}` : 'none was found'}.`,
    );
  }
}

export const isFree = (host, port) =>
  new Promise((resolve) => {
    const probe = connect(port, host).once('error', () => resolve(true));
    probe.once('connect', () => {
      probe.destroy();
      resolve(false);
    });
  });

export async function requireFreePorts({ host, ports }) {
  for (const port of Object.values(ports)) {
    if (!(await isFree(host, port))) {
      throw new SetupProblem(
        `Port ${port} is busy. Stop what is using it, or move every port with PORCHLIGHT_PORT.`,
      );
    }
  }
}

export function findChromium() {
  const { CHROMIUM_PATH, PROGRAMFILES, LOCALAPPDATA } = process.env;
  const onPath = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'].map((name) =>
    which.sync(name, { nothrow: true }),
  );
  const onMac = ['Chromium', 'Google Chrome'].map(
    (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
  );
  const onWindows = [PROGRAMFILES, process.env['PROGRAMFILES(X86)'], LOCALAPPDATA]
    .filter(Boolean)
    .flatMap((root) =>
      ['Chromium', 'Google/Chrome'].map((name) => join(root, name, 'Application/chrome.exe')),
    );
  const found = [CHROMIUM_PATH, ...onPath, ...onMac, ...onWindows].find((path) => path && existsSync(path));
  if (!found) throw new SetupProblem('Chromium or Chrome was not found. Install one, or set CHROMIUM_PATH.');
  return found;
}
