import { createServices } from '../../backend/services/index.js';
import { stack } from '../stack/current.js';
import { createAiStandIn } from './ai.js';
import { mailboxStandIn } from './mailbox.js';
import { objectsStandIn } from './objects.js';
import { createPushStandIn } from './push.js';
import { createReceiptsStandIn } from './receipts.js';

export const createStandIns = () => ({
  ...createServices({ ...process.env, WEB_URL: stack.urls.web }),
  ai: createAiStandIn(),
  mail: mailboxStandIn('mail'),
  objects: objectsStandIn(),
  push: createPushStandIn(),
  receipts: createReceiptsStandIn(),
  sms: mailboxStandIn('sms'),
});
