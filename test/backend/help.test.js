import { deepEqual, equal, match, partialDeepStrictEqual } from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { execaNode } from 'execa';
import { TICKET_MESSAGES_MAX, TICKET_TEXT_MAX } from '@porchlight/core/help';
import { revokeAgentRole } from '../../backend/models/agents.js';
import { inProject } from '../../scripts/paths.js';
import {
  createAgent,
  createPerson,
  listAlerts,
  makeFamily,
  postAs,
  refused,
  scene,
  serverContext,
} from '../support/world.js';

const { ann, ben, cat, family } = await makeFamily({ Ann: 'north', Ben: 'south', Cat: 'south' });
const agent = await createAgent('Sam');

const callAsAgent = (action, input, caller = agent) => caller.act(action, input, { familyId: family.id });
const getTicket = (ticketId) => family.get(`helpTickets/${ticketId}`);
const buildReply = (ticketId) => ({ ticketId, messageId: randomUUID(), text: 'Try Settings.' });

async function createTicket() {
  const ticketId = ben.newId();
  await ben.act('help.ask', { ticketId, question: 'How do I invite?' });
  return ticketId;
}

describe('tickets', () => {
  test('an agent reply sets the status to answered', async () => {
    const ticketId = await createTicket();
    await callAsAgent('support.reply', buildReply(ticketId));
    partialDeepStrictEqual(await getTicket(ticketId), {
      status: 'answered',
      messages: [{ authorRole: 'agent', authorName: 'Sam', text: 'Try Settings.' }],
    });
  });

  test('an agent reply alerts the member', async () => {
    const ticketId = await createTicket();
    await callAsAgent('support.reply', buildReply(ticketId));
    const alerts = await listAlerts(ben, 'help');
    equal(alerts.filter(({ link }) => link === `/help/question/${ticketId}`).length, 1);
  });

  test('a repeated reply is stored once', async () => {
    const reply = buildReply(await createTicket());
    await callAsAgent('support.reply', reply);
    await callAsAgent('support.reply', reply);
    equal((await getTicket(reply.ticketId)).messages.length, 1);
  });

  test('a repeated question keeps the replies', async () => {
    const ticketId = await createTicket();
    await callAsAgent('support.reply', buildReply(ticketId));
    await ben.act('help.ask', { ticketId, question: 'How do I invite?' });
    equal((await getTicket(ticketId)).messages.length, 1);
  });

  test('a member reply reopens a closed ticket', async () => {
    const ticketId = await createTicket();
    await callAsAgent('support.closeTicket', { ticketId });
    await ben.act('help.reply', buildReply(ticketId));
    equal((await getTicket(ticketId)).status, 'open');
  });

  test('a member cannot reply to another member’s ticket', async () => {
    await refused(ann.act('help.reply', buildReply(await createTicket())), 'notFound');
  });

  test('an admin cannot reply as an agent', async () => {
    await refused(ann.act('support.reply', buildReply(await createTicket())), 'agentOnly');
  });

  test('a question over the length limit is refused', async () => {
    const question = 'a'.repeat(TICKET_TEXT_MAX + 1);
    await refused(ben.act('help.ask', { ticketId: ben.newId(), question }), 'tooLong');
  });

  test('a reply past the message limit is refused', async () => {
    const ticketId = await createTicket();
    const messages = Array.from({ length: TICKET_MESSAGES_MAX }, (_, index) => ({ id: `message-${index}` }));
    await family.ref(`helpTickets/${ticketId}`).update({ messages, status: 'closed' });
    await refused(ben.act('help.reply', buildReply(ticketId)), 'ticketFull');
  });
});

describe('the agent role', () => {
  const runAgentCommand = (...args) =>
    execaNode(inProject('scripts/manageAgent.js'), args, { reject: false, nodeOptions: [] });

  test('the operator command grants it to an existing account', async () => {
    const person = await createPerson('Kim');
    await runAgentCommand('grant', person.email.toUpperCase(), 'Kim');
    equal((await serverContext().root.get(`agents/${person.uid}`)).displayName, 'Kim');
  });

  test('the operator command prints its usage for invalid arguments', async () => {
    match((await runAgentCommand('grant', 'not-an-email')).stderr, /^Usage:/);
  });

  test('a revoked agent is refused with the same token', async () => {
    const formerAgent = await createAgent('Lee');
    await revokeAgentRole(serverContext(), formerAgent.email);
    await refused(callAsAgent('support.reply', buildReply(await createTicket()), formerAgent), 'agentOnly');
  });
});

describe('reports', async () => {
  const householdPost = await postAs(ben, {
    text: 'Rude',
    audience: 'household',
    photos: [await scene('lake')],
  });
  const createReport = (reporter, targetPath, recipient) =>
    reporter.act('report.create', { targetPath, recipient, reason: 'harassment', note: '' });

  test('a report copies the text and author from the stored post', async () => {
    const { reportId } = await createReport(cat, householdPost.path, 'admins');
    partialDeepStrictEqual(await family.get(`reports/${reportId}`), {
      text: 'Rude',
      reportedMemberId: ben.uid,
    });
  });

  test('a report to support has no admin reviewers', async () => {
    const { reportId } = await createReport(cat, householdPost.path, 'support');
    deepEqual((await family.get(`reports/${reportId}`)).reviewerIds, []);
  });

  test('a post outside the reporter’s audience cannot be reported', async () => {
    await refused(createReport(ann, householdPost.path, 'support'), 'notFound');
  });

  test('a message in a channel without the reporter cannot be reported', async () => {
    await family
      .ref('channels/private')
      .set({ type: 'group', name: 'Private', memberIds: [ben.uid, cat.uid] });
    const messagePath = `channels/private/messages/${ben.newId()}`;
    await family
      .ref(messagePath)
      .set({ channelId: 'private', senderId: ben.uid, text: 'Secret', sentAt: new Date() });
    await refused(createReport(ann, messagePath, 'support'), 'notFound');
  });

  test('a report about the only admin cannot go to the admins', async () => {
    await refused(createReport(cat, `members/${ann.uid}`, 'admins'), 'noReviewer');
  });

  test('an agent can download the files of a report to support', async () => {
    const [file] = await callAsAgent(
      'support.getReportMedia',
      await createReport(cat, householdPost.path, 'support'),
    );
    equal((await fetch(file.url)).status, 200);
  });

  test('an agent cannot download the files of a report to the admins', async () => {
    const report = await createReport(cat, householdPost.path, 'admins');
    await refused(callAsAgent('support.getReportMedia', report), 'notFound');
  });

  test('an admin cannot download the files of a report to support', async () => {
    await refused(
      ann.act('report.getMedia', await createReport(cat, householdPost.path, 'support')),
      'notFound',
    );
  });

  test('a reviewer is told when the reported files have been deleted', async () => {
    const post = await postAs(ben, { photos: [await scene('lake', 0, 64)] });
    const report = await createReport(cat, post.path, 'admins');
    await ben.act('media.remove', { id: post.mediaIds[0] });
    await refused(ann.act('report.getMedia', report), 'reportFilesDeleted');
  });

  test('a newly promoted admin becomes a reviewer of the open reports', async () => {
    const world = await makeFamily({ Ann: null, Ben: null, Cat: null, Dan: null });
    const { reportId } = await createReport(world.cat, `members/${world.ben.uid}`, 'admins');
    for (const { uid } of [world.ben, world.dan])
      await world.ann.act('member.setRole', { memberId: uid, role: 'admin' });
    deepEqual((await world.family.get(`reports/${reportId}`)).reviewerIds, [world.ann.uid, world.dan.uid]);
  });

  test('closing a report alerts the reporter', async () => {
    await ann.act('report.close', await createReport(cat, `members/${ben.uid}`, 'admins'));
    equal((await listAlerts(cat, 'help')).length, 1);
  });
});
