import { readFile } from 'node:fs/promises';
import { FAMILY_CHANNEL_ID, getHouseholdChannelId } from '@porchlight/core/chat';
import { MINUTE } from '@porchlight/core/time';
import { REACTIONS } from '@porchlight/core/wall';
import { encodeWaveform } from '@porchlight/core/waveform';
import { markReadAs, reactToMessageAs, sendMessageAs, syncChannels } from '../../chatDriver.js';
import { scene } from '../pictures.js';

const RECIPE = {
  type: 'file',
  name: 'Abuela’s flan.txt',
  content: Buffer.from(
    '6 eggs, 1 tin condensed milk, 1 tin evaporated milk, vanilla.\nBake in a water bath for an hour.\n',
  ),
};

const VOICE_NOTE = {
  type: 'audio',
  content: await readFile(new URL('../clips/melody.m4a', import.meta.url)),
  durationMs: 7000,
  waveform: encodeWaveform(Array(14).fill([0.9, 0.5, 0.2]).flat()),
};

const FAMILY_MESSAGES = [
  { by: 'yuki', minutesAgo: 1560, sceneName: 'party' },
  { by: 'yuki', minutesAgo: 1559, sceneName: 'meadow' },
  {
    by: 'yuki',
    minutesAgo: 1558,
    text: 'Thank you all for coming. Kenji fell asleep holding a balloon.',
    reactions: { rosa: 'love', elena: 'love' },
  },
  { by: 'rosa', minutesAgo: 95, text: 'Lunch at ours on Sunday. Who is bringing dessert?' },
  {
    by: 'elena',
    minutesAgo: 88,
    text: 'I will, if you finally give me the flan recipe.',
    isReply: true,
    reactions: { miguel: 'laugh' },
  },
  { by: 'tomas', minutesAgo: 21, text: 'We can bring the folding table and four chairs.' },
  { by: 'miguel', minutesAgo: 12, text: 'Bring an appetite. She is already cooking.' },
];
const HOUSEHOLD_MESSAGES = [
  { by: 'ada', minutesAgo: 242, text: 'My recital piece, with no mistakes at last!' },
  { by: 'ada', minutesAgo: 241, attachment: VOICE_NOTE },
  { by: 'ada', minutesAgo: 240, text: 'Practice ends at 5 today. Can someone pick me up?' },
  { by: 'david', minutesAgo: 236, text: 'I will. Milk too?' },
  { by: 'elena', minutesAgo: 230, text: 'Yes please, and six eggs.', reactions: { david: 'like' } },
];
const DIRECT_MESSAGES = [
  { by: 'rosa', minutesAgo: 70, text: 'Do not show your brother.', attachment: RECIPE },
  { by: 'elena', minutesAgo: 66, text: 'Your secret is safe, Mamá.' },
];

async function seedMessages({ ctx, people }, channelId, messages) {
  let previous;
  for (const { by, minutesAgo, sceneName, isReply, reactions = {}, ...fields } of messages) {
    if (sceneName) fields.attachment = { type: 'image', content: await scene(sceneName, 2) };
    if (isReply) fields.replyToId = previous.id;
    previous = await sendMessageAs(people[by], channelId, {
      ...fields,
      sentAt: ctx.now - minutesAgo * MINUTE,
    });
    for (const [key, name] of Object.entries(reactions))
      await reactToMessageAs(people[key], previous, REACTIONS[name]);
  }
  const { memberIds } = await ctx.family.get(`channels/${channelId}`);
  for (const person of Object.values(people)) {
    if (memberIds.includes(person.uid)) await markReadAs(person, channelId, ctx.now - 60 * MINUTE);
  }
}

export default async function seedChat(sample) {
  const { elena, rosa, tomas, yuki } = sample.people;
  await syncChannels(...Object.values(sample.people));
  await seedMessages(sample, FAMILY_CHANNEL_ID, FAMILY_MESSAGES);
  await seedMessages(sample, getHouseholdChannelId('harbour'), HOUSEHOLD_MESSAGES);

  const direct = await rosa.act('channel.openDirect', { memberId: elena.uid });
  await seedMessages(sample, direct.channelId, DIRECT_MESSAGES);

  const group = await tomas.act('channel.createGroup', {
    name: 'Anniversary surprise',
    memberIds: [elena.uid, yuki.uid],
  });
  await sendMessageAs(tomas, group.channelId, {
    text: 'Fifty years in June. I say we take them back to the lake.',
  });
}
