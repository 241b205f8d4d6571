import { Router, json } from 'express';
import { createElement as h } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { stack } from '../../stack/current.js';

const STYLE = `body{font:16px system-ui;max-width:640px;margin:auto;padding:16px;background:#0F172A;color:#E2E8F0}
article{background:#1E293B;border-radius:14px;padding:4px 16px;margin:12px 0}p{white-space:pre-wrap}`;

const Letter = ({ channel, to, subject, text }) =>
  h(
    'article',
    null,
    h('h3', null, subject ?? 'Text message'),
    h('small', null, `${channel} to ${to}`),
    h('p', null, text),
  );

const Page = ({ letters }) =>
  h(
    'html',
    { lang: 'en' },
    h(
      'head',
      null,
      h('title', null, 'Dev mailbox'),
      h('meta', { httpEquiv: 'refresh', content: 10 }),
      h('style', null, STYLE),
    ),
    h(
      'body',
      null,
      h('h1', null, 'Dev mailbox'),
      letters.length
        ? letters.map((letter, key) => h(Letter, { key, ...letter }))
        : 'Nothing has been sent yet.',
    ),
  );

/** Holds what the backend would have sent by mail or SMS, newest first. */
export default function mailbox() {
  const letters = [];
  return Router()
    .post('/', json({ limit: '1mb' }), ({ body }, response) => {
      letters.unshift(body);
      if (stack.name === 'dev') console.log(`[${body.channel} to ${body.to}] ${body.text}`);
      response.end();
    })
    .get('/', (_, response) => response.send(`<!doctype html>${renderToStaticMarkup(h(Page, { letters }))}`))
    .get('/:to', ({ params }, response) => response.json(letters.filter(({ to }) => to === params.to)));
}
