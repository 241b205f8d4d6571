import './testStack.js';
import { listAiRequests } from '../../dev/backend/ai.js';

export { createAiStandIn, listAiRequests, setAiBehavior } from '../../dev/backend/ai.js';
export * from '../../dev/aiDriver.js';

/** Returns the text of every message in the latest AI request made for `person`. */
export async function getLastPromptText(person) {
  const { messages } = (await listAiRequests(person.uid)).at(-1);
  return messages.map(({ content }) => content).join('\n');
}
