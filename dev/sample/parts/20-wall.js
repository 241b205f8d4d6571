import { HOUR } from '@porchlight/core/time';
import { REACTIONS } from '@porchlight/core/wall';
import { postAs } from '../../driver.js';
import { scene } from '../pictures.js';

const POSTS = [
  {
    by: 'miguel',
    hoursAgo: 200,
    text: 'Forward this to ten relatives and win a free cruise!',
    report: { by: 'ada', reason: 'spam', note: 'I think Abuelo fell for another one.' },
  },
  {
    by: 'miguel',
    hoursAgo: 120,
    text: 'First snow on Orchard Lane. The pear tree is holding up better than I am.',
    scenes: ['snow'],
    reactions: { ada: 'laugh', elena: 'love' },
  },
  {
    by: 'david',
    hoursAgo: 50,
    audience: 'household',
    text: 'The plumber comes on Thursday between 8 and 10. Can someone be up?',
    comments: [['ada', 'Define “up”.']],
  },
  {
    by: 'yuki',
    hoursAgo: 28,
    audience: 'extended',
    text: 'Kenji turned six! He asked for blue balloons and nothing else.',
    scenes: ['party', 'meadow'],
    reactions: { rosa: 'love', miguel: 'love', david: 'like' },
    comments: [['rosa', 'Six already! Give him a big kiss from Abuela.']],
  },
  {
    by: 'rosa',
    hoursAgo: 3,
    text: 'Sunset at the lake, from the same bench where your grandfather proposed.',
    scenes: ['lake', 'beach', 'autumn'],
    reactions: { elena: 'love', tomas: 'love', ada: 'wow' },
    comments: [
      ['tomas', 'We should all go back this summer.'],
      ['miguel', 'She said no the first time.'],
    ],
  },
];

export default async function seedWall({ ctx: { family, now }, people }) {
  for (const { by, hoursAgo, scenes = [], reactions = {}, comments = [], report, ...post } of POSTS) {
    const createdAt = now - hoursAgo * HOUR;
    const photos = await Promise.all(scenes.map((name, index) => scene(name, index)));
    const { id: postId, path } = await postAs(people[by], { ...post, photos, createdAt });
    if (report) {
      const { by: reporter, ...fields } = report;
      await people[reporter].act('report.create', { ...fields, targetPath: path, recipient: 'admins' });
    }
    for (const [key, name] of Object.entries(reactions)) {
      const memberId = people[key].uid;
      await family.ref(`${path}/reactions/${memberId}`).set({ postId, memberId, emoji: REACTIONS[name] });
    }
    for (const [index, [key, text]] of comments.entries()) {
      const comment = {
        postId,
        authorId: people[key].uid,
        text,
        createdAt: new Date(createdAt + (index + 1) * HOUR),
      };
      await family.ref(`${path}/comments/${people[key].newId()}`).set(comment);
    }
  }
}
