import { getFromDevServer, postToDevServer } from './devServer.js';

/** Returns a push service that delivers to the dev server, where dev/app/localNotifier.js receives it. */
export const createPushStandIn = () => ({
  assertConfigured() {},
  async send(devices, notification) {
    await postToDevServer('/push', { tokens: devices.map(({ token }) => token), notification });
    return { invalidTokens: [] };
  },
});

/** Returns the notifications pushed to `token`, oldest first. */
export const listPushes = (token) => getFromDevServer(`/push/${token}`);
