import { postsFor } from '@porchlight/core/queries/wall';
import { SERVER_TIME } from '@porchlight/core/stored';
import { MEMBERS } from '../support/harness.js';

export const POST = 'posts/owner_1';
export const post = (fields) => ({
  authorId: 'owner',
  kind: 'post',
  text: 'Hello',
  mediaIds: [],
  audience: 'everyone',
  audienceKey: 'family',
  createdAt: SERVER_TIME,
  ...fields,
});
export const comment = (fields) => ({
  postId: 'owner_1',
  authorId: 'owner',
  text: 'Hi',
  createdAt: SERVER_TIME,
  ...fields,
});
export const EDIT = { text: 'Again', editedAt: SERVER_TIME, editedBy: 'owner' };
export const COMMENT_EDIT = { text: 'Again', editedAt: SERVER_TIME };

const OWNER = ['owner'];
const AUDIENCES = [
  ['everyone', 'family', MEMBERS],
  ['household', 'household:home', OWNER],
  ['self', 'member:owner', OWNER],
];

export default AUDIENCES.flatMap(([audience, audienceKey, readers]) => {
  const data = post({ audience, audienceKey });
  const under = { given: { [POST]: data }, get: readers, list: readers, create: OWNER, remove: OWNER };
  const own = { path: POST, data, change: EDIT, get: readers, update: OWNER };
  const sameAudience = () => ({ from: 'posts', where: [['audienceKey', '==', audienceKey]] });
  const receipt = { 'members/owner/receipts/owner_1': { at: SERVER_TIME } };
  return [
    {
      name: `a new post for ${audience}`,
      ...own,
      query: (member) => postsFor(member, 'post'),
      list: MEMBERS,
      create: OWNER,
    },
    {
      name: `a sent post for ${audience}`,
      ...own,
      given: receipt,
      query: sameAudience,
      list: readers,
      remove: OWNER,
    },
    {
      name: `a comment on a post for ${audience}`,
      path: `${POST}/comments/owner_2`,
      data: comment(),
      change: COMMENT_EDIT,
      update: OWNER,
      ...under,
    },
    {
      name: `a reaction to a post for ${audience}`,
      path: `${POST}/reactions/owner`,
      data: { postId: 'owner_1', memberId: 'owner', emoji: '❤️' },
      update: OWNER,
      ...under,
    },
  ];
});
