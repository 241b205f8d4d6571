import {
  queryChannelsByMember,
  queryMessagesByChannel,
  queryReadMarksByChannel,
  queryReadMarksByMember,
} from '@porchlight/core/queries/chat';
import { SERVER_TIME, timeAt } from '@porchlight/core/stored';

export const CHANNEL_PATH = 'channels/c';
export const MESSAGE_PATH = `${CHANNEL_PATH}/messages/owner_1`;
export const REACTION_PATH = `${MESSAGE_PATH}/reactions/owner`;
export const READ_MARK_PATH = 'readMarks/owner_c';
export const SETTINGS_PATH = 'members/owner/settings/chat';

// `removed` is still listed, as it is until the member trigger has run. `admin` is not in the channel.
export const buildChannel = (fields) => ({
  type: 'group',
  name: 'Siblings',
  memberIds: ['owner', 'member', 'removed'],
  ...fields,
});
export const buildMessage = (fields) => ({
  channelId: 'c',
  senderId: 'owner',
  text: 'Hello',
  sentAt: SERVER_TIME,
  ...fields,
});
export const EDIT = { text: 'Hello again', editedAt: SERVER_TIME };
export const TOMBSTONE = { text: '', mediaId: null, media: null, deletedAt: SERVER_TIME };
export const REACTION = { memberId: 'owner', emoji: '❤️' };
export const READ_MARK = { channelId: 'c', memberId: 'owner', readAt: timeAt(1) };

const OWNER = ['owner'];
const PARTICIPANTS = ['member', 'owner'];
const given = { [CHANNEL_PATH]: buildChannel() };
const messageRow = {
  path: MESSAGE_PATH,
  data: buildMessage(),
  given,
  query: () => queryMessagesByChannel('c'),
  get: PARTICIPANTS,
  list: PARTICIPANTS,
  create: OWNER,
  update: OWNER,
};
const readMarkRow = {
  path: READ_MARK_PATH,
  data: READ_MARK,
  given,
  get: PARTICIPANTS,
  create: OWNER,
  update: OWNER,
};

export default [
  {
    name: 'a channel',
    path: CHANNEL_PATH,
    data: buildChannel(),
    query: () => queryChannelsByMember('owner'),
    get: PARTICIPANTS,
    list: OWNER,
  },
  { name: 'a message that is edited', ...messageRow, change: EDIT },
  { name: 'a message that is deleted', ...messageRow, change: TOMBSTONE },
  {
    name: 'a reaction to a message',
    path: REACTION_PATH,
    data: REACTION,
    given: { ...given, [MESSAGE_PATH]: buildMessage() },
    create: OWNER,
    update: OWNER,
    remove: OWNER,
  },
  {
    name: 'a read mark, listed by member',
    ...readMarkRow,
    query: () => queryReadMarksByMember('owner'),
    list: OWNER,
  },
  {
    name: 'a read mark, listed by channel',
    ...readMarkRow,
    query: () => queryReadMarksByChannel('c'),
    list: PARTICIPANTS,
  },
  {
    name: 'chat settings',
    path: SETTINGS_PATH,
    data: { mutedUntil: { c: 1 } },
    get: OWNER,
    create: OWNER,
    update: OWNER,
  },
];
