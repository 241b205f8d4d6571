import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Router, json, urlencoded } from 'express';
import { createElement as h } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { Refusal } from '@porchlight/core/refusal';
import { STORE_EVENTS, getEntitlement, listOffers, purchaseTier, verifyReceipt } from '../simulatedStore.js';

const STYLE = `body{font:16px system-ui;max-width:640px;margin:auto;padding:16px;background:#0F172A;color:#E2E8F0}
form{background:#1E293B;border-radius:14px;padding:16px;margin:12px 0}button{margin:4px;padding:8px}`;

function AccountForm({ accountId, account }) {
  return h(
    'form',
    { method: 'post', action: '/store' },
    h('input', { type: 'hidden', name: 'accountId', value: accountId }),
    h('strong', null, accountId),
    h('pre', null, JSON.stringify(account, null, 2)),
    Object.keys(STORE_EVENTS).map((event) => h('button', { key: event, name: 'event', value: event }, event)),
  );
}

function StorePage({ accounts }) {
  return h(
    'html',
    { lang: 'en' },
    h('head', null, h('title', null, 'Dev store'), h('style', null, STYLE)),
    h(
      'body',
      null,
      h('h1', null, 'Dev store'),
      h('p', null, 'An account appears once it has opened the paywall. Reload its app to apply a change.'),
      Object.entries(accounts).map(([accountId, account]) =>
        h(AccountForm, { key: accountId, accountId, account }),
      ),
    ),
  );
}

/** Serves the simulated app store: its API, and a control page at /store. State persists in `dataFolder`. */
export default function createStoreRouter({ dataFolder }) {
  const statePath = join(dataFolder, 'store.json');
  const accounts = existsSync(statePath) ? JSON.parse(readFileSync(statePath, 'utf8')) : {};
  const getAccount = ({ accountId }) => (accounts[accountId] ??= { subscription: null, failure: null });

  const operations = {
    offers: (body) => listOffers(getAccount(body)),
    purchase: (body) => purchaseTier(getAccount(body), body),
    entitlement: (body) => getEntitlement(getAccount(body)),
    verification: (body) => verifyReceipt(accounts, body.receipt),
    event: (body) => STORE_EVENTS[body.event](getAccount(body)),
  };

  function runOperation(name, body) {
    try {
      const result = operations[name](body);
      writeFileSync(statePath, JSON.stringify(accounts));
      return { result };
    } catch (error) {
      if (error instanceof Refusal) return { refusal: error.reason };
      throw error;
    }
  }

  return Router()
    .get('/', (_, response) =>
      response.send(`<!doctype html>${renderToStaticMarkup(h(StorePage, { accounts }))}`),
    )
    .post('/', urlencoded(), ({ body }, response) => {
      const { refusal } = runOperation('event', body);
      if (refusal) response.status(409).type('text').send(`Event "${body.event}" was refused: ${refusal}.`);
      else response.redirect('/store');
    })
    .post('/:operation', json(), ({ params, body }, response) =>
      response.json(runOperation(params.operation, body)),
    );
}
