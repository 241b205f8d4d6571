import { setTimeout as sleep } from 'node:timers/promises';
import { execa } from 'execa';
import { SetupProblem } from './prerequisites.js';

const STOP_WITHIN = 40_000;
const cleanups = [];
let leaving;

export const onExit = (cleanup) => cleanups.unshift(cleanup);

async function cleanUp(code) {
  for (const cleanup of cleanups) await cleanup();
  process.exit(code);
}

const leave = (code) => (leaving ??= cleanUp(code));

/** Runs a command's work, which gives the exit code, and leaves nothing running however it ends. */
export async function main(work) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => leave(130));
  try {
    await leave(await work());
  } catch (error) {
    if (!leaving) console.error(error instanceof SetupProblem ? error.message : error);
    await leave(1);
  }
}

/** Kills every process left in the group, such as function workers that outlived the Firebase CLI. */
function killProcessGroup(groupId) {
  try {
    process.kill(-groupId, 'SIGKILL');
  } catch (error) {
    // ESRCH means that the group is empty. macOS reports EPERM for a group that holds only zombies.
    if (!['ESRCH', 'EPERM'].includes(error.code)) throw error;
  }
}

/** Starts a program that runs until `stop` is called or this process exits. `ended` rejects if it stops sooner. */
export function launch(title, command, args, { logFile, ...options }) {
  // In a group of its own, so that Ctrl-C reaches it once, from us. A second would cut its saving short.
  const detached = process.platform !== 'win32';
  const output = logFile ? { file: logFile, append: true } : 'inherit';
  const child = execa(command, args, {
    stdin: 'ignore',
    stdout: output,
    stderr: output,
    buffer: false,
    reject: false,
    detached,
    ...options,
  });
  let isStopped = false;
  async function stop() {
    if (isStopped) return;
    isStopped = true;
    if (detached) child.kill('SIGINT');
    await Promise.race([child, sleep(STOP_WITHIN)]);
    if (detached) killProcessGroup(child.pid);
    else child.kill('SIGKILL');
  }
  onExit(stop);
  const failure = () =>
    Promise.reject(new SetupProblem(`${title} stopped.${logFile ? ` See ${logFile}` : ''}`));
  return { ended: child.then(() => leaving ?? (isStopped || failure())), stop };
}
