import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { DAY, HOUR } from '@porchlight/core/time';
import { uploadAs } from '../../driver.js';
import { createAlbumAs, createSparkAs } from '../../mediaDriver.js';
import { scene } from '../pictures.js';

const SPARKS = [
  {
    by: 'ada',
    hoursAgo: 2,
    clip: 'lake',
    text: 'Abuelo says the wind is perfect. Abuela says he always says that.',
  },
  {
    by: 'yuki',
    hoursAgo: 26,
    clip: 'party',
    text: 'The balloons, about a minute before the dog found them.',
  },
  { by: 'miguel', hoursAgo: 118, clip: 'snow', text: 'Is this thing recording?' },
];

const ALBUMS = [
  {
    title: 'Summer at the lake',
    contributors: ['elena', 'tomas', 'ada'],
    sceneNames: ['lake', 'beach', 'meadow', 'autumn'],
    itemCount: 16,
    daysAgo: 150,
  },
  {
    title: 'Kenji turns six',
    contributors: ['yuki', 'rosa'],
    sceneNames: ['party', 'meadow'],
    itemCount: 4,
    daysAgo: 2,
  },
  {
    title: 'Our first winter here',
    audience: 'household',
    contributors: ['david'],
    sceneNames: ['snow'],
    itemCount: 3,
    daysAgo: 400,
  },
];

async function seedSparks(people, now) {
  for (const { by, hoursAgo, clip, text } of SPARKS) {
    const video = await readFile(new URL(`../clips/${clip}.mp4`, import.meta.url));
    const poster = await sharp(await scene(clip))
      .resize(270, 480, { position: 'left' })
      .toBuffer();
    await createSparkAs(people[by], { video, poster, text, createdAt: now - hoursAgo * HOUR });
  }
}

async function seedAlbums(people, now) {
  for (const { contributors, sceneNames, itemCount, daysAgo, ...fields } of ALBUMS) {
    const createdAt = now - daysAgo * DAY;
    const { path } = await createAlbumAs(people[contributors[0]], { ...fields, createdAt });
    for (let index = 0; index < itemCount; index += 1) {
      const photo = await scene(sceneNames[index % sceneNames.length], index);
      const contributor = people[contributors[index % contributors.length]];
      await uploadAs(contributor, path, photo, { takenAt: createdAt - index * 9 * HOUR });
    }
  }
}

async function seedScannedAlbum(owner, now) {
  const { path } = await createAlbumAs(owner, { title: 'The shoebox', createdAt: now - 30 * DAY });
  for (const [index, takenDate] of ['1971-06-12', '1968', '1979-08'].entries()) {
    const scan = await sharp(await scene(index === 0 ? 'lake' : 'meadow', index))
      .tint('#A67B4F')
      .toBuffer();
    await owner.act('album.setItemDate', { mediaId: await uploadAs(owner, path, scan), takenDate });
  }
}

export default async function seedMedia({ ctx: { now }, people }) {
  await seedSparks(people, now);
  await seedAlbums(people, now);
  await seedScannedAlbum(people.rosa, now);
}
