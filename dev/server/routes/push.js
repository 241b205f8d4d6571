import { EventEmitter } from 'node:events';
import { Router, json } from 'express';

const LONG_POLL_TIMEOUT_MS = 25_000;

/** Stands in for APNs and FCM: stores notifications by device token and serves them by long polling. */
export default function createPushRouter() {
  const notificationsByToken = new Map();
  const emitter = new EventEmitter();
  const listNotifications = (token) => notificationsByToken.get(token) ?? [];

  function storeNotification({ body: { tokens, notification } }, response) {
    for (const token of tokens) {
      notificationsByToken.set(token, [...listNotifications(token), notification]);
      emitter.emit(token);
    }
    response.end();
  }

  function waitForNotifications({ params: { token, offset } }, response) {
    const listPending = () => listNotifications(token).slice(Number(offset));
    const timer = setTimeout(sendPending, listPending().length > 0 ? 0 : LONG_POLL_TIMEOUT_MS);
    function stopWaiting() {
      clearTimeout(timer);
      emitter.off(token, sendPending);
    }
    function sendPending() {
      stopWaiting();
      response.set('cache-control', 'no-store').json(listPending());
    }
    emitter.on(token, sendPending);
    response.on('close', stopWaiting);
  }

  return Router()
    .post('/', json({ limit: '1mb' }), storeNotification)
    .get('/:token', ({ params }, response) => response.json(listNotifications(params.token)))
    .get('/:token/from/:offset', waitForNotifications);
}
