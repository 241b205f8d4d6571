import { randomUUID } from 'node:crypto';
import { AGENT_EMAIL, createAgent } from '../../agents.js';

const ANSWERED_QUESTIONS = [
  {
    by: 'rosa',
    question: 'The writing is a little small for me. Can it be bigger?',
    answer: 'Of course, Rosa. Open More, then Settings, then Appearance, and pick a larger text size.',
  },
  {
    by: 'elena',
    question: 'Does our Plus plan cover my parents too?',
    answer:
      'The extra storage and six-person calls are for your whole family, Elena. The AI is for everyone in your own household.',
  },
];

export default async function seedHelp({ people }) {
  const { david } = people;
  const agent = await createAgent('Sam', AGENT_EMAIL);

  for (const { by, question, answer } of ANSWERED_QUESTIONS) {
    const member = people[by];
    const ticketId = member.newId();
    await member.act('help.ask', { ticketId, question });
    const reply = { ticketId, messageId: randomUUID(), text: answer };
    await agent.act('support.reply', reply, { familyId: member.familyId });
  }

  await david.act('help.ask', {
    ticketId: david.newId(),
    question: 'My cousin has our side of the tree in another program. How do we bring it in?',
  });
}
