import { createServices } from '../../backend/services/index.js';
import { stack } from '../stack/current.js';
import { aiStandIn } from './ai.js';
import { mailboxStandIn } from './mailbox.js';
import { objectsStandIn } from './objects.js';
import { pushStandIn } from './push.js';
import { receiptsStandIn } from './receipts.js';

export const createStandIns = () => ({
  ...createServices({ ...process.env, WEB_URL: stack.urls.web }),
  ai: aiStandIn(),
  mail: mailboxStandIn('mail'),
  objects: objectsStandIn(),
  push: pushStandIn(),
  receipts: receiptsStandIn(),
  sms: mailboxStandIn('sms'),
});
