import { getOtherMemberId, isChannelMember } from '@porchlight/core/chat';
import * as queries from '@porchlight/core/queries/account';
import { queryAnswersByMember } from '@porchlight/core/queries/ask';
import { queryChannelsByMember } from '@porchlight/core/queries/chat';
import { queryTicketsByMember } from '@porchlight/core/queries/help';
import { queryPlacesByOwner } from '@porchlight/core/queries/location';
import { queryStoriesByAuthor } from '@porchlight/core/queries/stories';
import { plainDocument } from '@porchlight/core/stored';
import { runAll } from '../../lib/runAll.js';
import { getChannelName } from '../channels.js';
import { buildGedcomExport } from '../imports/treeExport.js';
import { getMemberTimeZone } from '../memberSettings.js';
import { listMatches } from './documents.js';

// `fields` is an allowlist, because some documents also hold other members' reactions and answers.
const DATA_FILES = {
  posts: {
    buildQuery: queries.queryPostsByAuthor,
    fields: ['createdAt', 'kind', 'audience', 'text', 'mediaIds'],
  },
  comments: { buildQuery: queries.queryCommentsByAuthor, fields: ['createdAt', 'postId', 'text'] },
  messages: {
    buildQuery: queries.queryMessagesBySender,
    fields: ['sentAt', 'channelId', 'text', 'mediaId', 'media'],
  },
  albums: { buildQuery: queries.queryAlbumsByAuthor, fields: ['createdAt', 'title', 'audience'] },
  events: {
    buildQuery: queries.queryEventsByCreator,
    fields: ['startsAt', 'endsAt', 'allDay', 'title', 'place', 'notes', 'status'],
  },
  tasks: { buildQuery: queries.queryTasksByCreator, fields: ['createdAt', 'title', 'dueAt', 'status'] },
  places: { buildQuery: queryPlacesByOwner, fields: ['name', 'lat', 'lng', 'radiusM'] },
  stories: {
    buildQuery: queryStoriesByAuthor,
    fields: ['createdAt', 'personName', 'title', 'text', 'status'],
  },
  questions: { buildQuery: queryAnswersByMember, fields: ['createdAt', 'question', 'text'] },
  support: { buildQuery: queryTicketsByMember, fields: ['createdAt', 'question', 'status', 'messages'] },
};

const README_TEXT = `Your things from Porchlight

posts.txt, comments.txt and messages.txt hold what you wrote, oldest first.
The media folder holds your photos, videos, voice notes and files.
family-tree.ged is the family tree. Any family-history program can open it.
The data folder has the same writing, with your profile, plans, places and stories, for other programs to read.

If your download came in several parts, the other parts hold the rest of the media folder.
`;

const isAuthoredContent = ({ deletedAt, event, call }) => !deletedAt && !event && !call;
const getCreationTime = (document) => document.sentAt ?? document.createdAt ?? 0;
const pickFields = (document, fields) => Object.fromEntries(fields.map((field) => [field, document[field]]));

/** Serializes `value` as JSON, with the millisecond timestamps of `…At` fields as ISO 8601 strings. */
function formatJson(value) {
  const replaceTimestamp = (key, field) =>
    key.endsWith('At') && typeof field === 'number' ? new Date(field).toISOString() : field;
  return JSON.stringify(value, replaceTimestamp, 2);
}

async function loadOwnDocuments(ctx, memberId) {
  const entries = await runAll(Object.entries(DATA_FILES), async ([name, { buildQuery, fields }]) => {
    const documents = (await listMatches(ctx, buildQuery(memberId)))
      .filter(isAuthoredContent)
      .sort((a, b) => getCreationTime(a) - getCreationTime(b))
      .map((document) => pickFields(document, ['id', ...fields]));
    return [name, documents];
  });
  return Object.fromEntries(entries);
}

async function loadProfile({ root, family }, member) {
  const account = await root.get(`accounts/${member.id}`);
  const settings = await family.ref(`members/${member.id}`).collection('settings').get();
  return {
    ...pickFields(member, ['displayName', 'role', 'joinedAt', 'photoId']),
    address: account.address,
    settings: settings.docs.map((snapshot) => plainDocument(snapshot)),
  };
}

/** Returns a Map from channel id to title, for the channels that `member` is still in. */
async function loadChannelTitles(ctx, member) {
  const channels = await ctx.family.list(queryChannelsByMember(member.id));
  const readableChannels = channels.filter((channel) => isChannelMember(channel, member));
  const entries = await runAll(readableChannels, async (channel) => {
    if (channel.type !== 'direct') return [channel.id, await getChannelName(ctx, channel)];
    const otherMember = await ctx.family.get(`members/${getOtherMemberId(channel, member.id)}`);
    return [channel.id, otherMember.displayName];
  });
  return new Map(entries);
}

function formatTranscript(documents, { dateFormat, channelTitles, entryNamesByMediaId }) {
  const formatDocument = (document) => {
    const heading = [dateFormat.format(getCreationTime(document)), channelTitles.get(document.channelId)];
    const mediaIds = document.mediaIds ?? [document.mediaId];
    const entryNames = mediaIds.map((mediaId) => entryNamesByMediaId.get(mediaId));
    return [heading.filter(Boolean).join(' · '), document.text, ...entryNames].filter(Boolean).join('\n');
  };
  return `${documents.map(formatDocument).join('\n\n')}\n`;
}

/** Returns `[{name, content}]` for every file of the export except the media. `content` is a Buffer. */
export async function buildDocumentFiles(ctx, memberId, entryNamesByMediaId) {
  const member = await ctx.family.get(`members/${memberId}`);
  const documentsByName = await loadOwnDocuments(ctx, memberId);
  const timeZone = await getMemberTimeZone(ctx, memberId);
  const transcriptOptions = {
    dateFormat: new Intl.DateTimeFormat('en-US', { dateStyle: 'long', timeStyle: 'short', timeZone }),
    channelTitles: await loadChannelTitles(ctx, member),
    entryNamesByMediaId,
  };
  const files = [
    ['README.txt', README_TEXT],
    ['posts.txt', formatTranscript(documentsByName.posts, transcriptOptions)],
    ['comments.txt', formatTranscript(documentsByName.comments, transcriptOptions)],
    ['messages.txt', formatTranscript(documentsByName.messages, transcriptOptions)],
    ['family-tree.ged', await buildGedcomExport(ctx)],
    ['data/profile.json', formatJson(await loadProfile(ctx, member))],
    ...Object.entries(documentsByName).map(([name, documents]) => [
      `data/${name}.json`,
      formatJson(documents),
    ]),
  ];
  return files.map(([name, content]) => ({ name, content: Buffer.from(content) }));
}
