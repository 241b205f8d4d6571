import './testStack.js';
import { queryMessagesByChannel } from '@porchlight/core/queries/chat';

export * from '../../dev/chatDriver.js';

/** Returns the id of the direct channel between the two people. */
export async function openDirectChat(person, otherPerson) {
  const { channelId } = await person.act('channel.openDirect', { memberId: otherPerson.uid });
  return channelId;
}

/** Returns the id of a new group of `owner` and `others`. */
export async function createGroupChat(owner, others, name = 'Siblings') {
  const memberIds = others.map((person) => person.uid);
  const { channelId } = await owner.act('channel.createGroup', { name, memberIds });
  return channelId;
}

/** Returns the channel's messages, oldest first. */
export async function listMessages(family, channelId) {
  const messages = await family.list(queryMessagesByChannel(channelId));
  return messages.toReversed();
}
