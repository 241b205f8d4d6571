import { randomUUID } from 'node:crypto';
import { AGENT_EMAIL, createAgent } from '../../agents.js';

export default async function seedHelp({ people: { rosa, david } }) {
  const agent = await createAgent('Sam', AGENT_EMAIL);

  const ticketId = rosa.newId();
  await rosa.act('help.ask', {
    ticketId,
    question: 'The writing is a little small for me. Can it be bigger?',
  });
  const text = 'Of course, Rosa. Open More, then Settings, and pick a larger text size.';
  await agent.act('support.reply', { ticketId, messageId: randomUUID(), text }, { familyId: rosa.familyId });

  await david.act('help.ask', {
    ticketId: david.newId(),
    question: 'My cousin has our side of the tree in another program. How do we bring it in?',
  });
}
