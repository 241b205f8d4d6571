import { deepEqual, doesNotMatch, equal, match, ok, rejects } from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { EXPORT_RETENTION_DAYS, getDataExportPath } from '@porchlight/core/account';
import { readGedcom } from '@porchlight/core/gedcom';
import { MEDIA_BYTES_MAX } from '@porchlight/core/media';
import { DAY, HOUR } from '@porchlight/core/time';
import { readZipEntries } from '../support/account.js';
import { makeFamilyWithTree } from '../support/imports.js';
import { findPathsContaining, listStoredObjects } from '../support/storedData.js';
import { listAlerts, postAs, refused, scene, serverContext, sweep } from '../support/world.js';
import { sendMessageAs, syncChannels } from '../../dev/chatDriver.js';

const photo = await scene('lake', 0, 120);
let family, ann, ben, cat, dan;

before(async () => {
  ({ family, ann, ben, cat, dan } = await makeFamilyWithTree({ Ann: null, Ben: null, Cat: null, Dan: null }));
});

const getExport = (person) => family.get(getDataExportPath(person.uid));
const listArchivePaths = async ({ exportId }) =>
  findPathsContaining(await listStoredObjects(family.id), exportId);

async function downloadArchive(person, index) {
  const { url } = await person.act('dataExport.getUrl', { index });
  return readZipEntries(await (await fetch(url)).arrayBuffer());
}

/** Writes records of `count` maximum-size videos of `owner`, without objects. Their ids sort before any UUID. */
async function seedMissingVideos(owner, count) {
  for (let index = 0; index < count; index += 1) {
    await family.ref(`media/${owner.uid}_-${index}.video`).set({
      ownerId: owner.uid,
      holder: `posts/${owner.newId()}`,
      type: 'video',
      contentType: 'video/mp4',
      status: 'stored',
      bytes: MEDIA_BYTES_MAX,
      uploadedAt: new Date(),
    });
  }
}

describe('a small export on the free tier', () => {
  let entries;
  before(async () => {
    await syncChannels(ann, ben);
    await postAs(ann, { text: 'Añoranza 🌅', audience: 'self', photos: [photo] });
    await postAs(ben, { text: 'Written by Ben', photos: [photo] });
    await sendMessageAs(ben, 'family', { text: 'Written by Ben' });
    await sendMessageAs(ann, 'family', { text: 'First', sentAt: Date.UTC(2026, 0, 2) });
    const attachment = { type: 'file', content: Buffer.from('Two eggs'), name: '../pâté.txt' };
    await sendMessageAs(ann, 'family', { text: 'Second', attachment });
    await ann.act('dataExport.create');
    entries = await downloadArchive(ann, 0);
  });

  test('holds the member’s posts', () => match(String(entries['posts.txt']), /Añoranza 🌅/));

  test('holds the member’s messages, oldest first', () => {
    deepEqual(
      JSON.parse(entries['data/messages.json']).map(({ text }) => text),
      ['First', 'Second'],
    );
  });

  test('writes timestamps in ISO 8601', () => {
    equal(JSON.parse(entries['data/messages.json'])[0].sentAt, '2026-01-02T00:00:00.000Z');
  });

  test('holds the photo that a post names, byte for byte', () => {
    const [entryName] = String(entries['posts.txt']).match(/media\/\S+\.jpg/);
    deepEqual(entries[entryName], photo);
  });

  test('holds a generic file under its sanitized name', () => {
    const entryName = Object.keys(entries).find((name) => name.endsWith('-.._pâté.txt'));
    equal(String(entries[entryName]), 'Two eggs');
  });

  test('holds the tree as GEDCOM', async () => {
    const { persons } = await readGedcom(entries['family-tree.ged']);
    deepEqual(persons.map(({ givenName }) => givenName).sort(), ['Ann', 'Ben', 'Cat', 'Dan']);
  });

  test('holds no text of another member', () =>
    doesNotMatch(Object.values(entries).join(), /Written by Ben/));

  test('holds no media of another member', () => {
    equal(Object.keys(entries).filter((name) => name.startsWith('media/')).length, 2);
  });

  test('is not available to another member', () =>
    refused(ben.act('dataExport.getUrl', { index: 0 }), 'exportUnavailable'));

  test('refuses an index past its last archive', () =>
    refused(ann.act('dataExport.getUrl', { index: 1 }), 'exportUnavailable'));

  test('loses its archive when a new export replaces it', async () => {
    const previousExport = await getExport(ann);
    await ann.act('dataExport.create');
    deepEqual(await listArchivePaths(previousExport), []);
  });

  test('is deleted with its archive after the retention period', async () => {
    const dataExport = await getExport(ann);
    await sweep('dueDataExports', family, { now: Date.now() + EXPORT_RETENTION_DAYS * DAY });
    deepEqual([await getExport(ann), await listArchivePaths(dataExport)], [null, []]);
  });
});

describe('an export of 3 GB', () => {
  let archives;
  before(async () => {
    await seedMissingVideos(ben, 6);
    await postAs(ben, { photos: [photo] });
    await ben.act('dataExport.create');
    await sweep('dueDataExports', family);
    await sweep('dueDataExports', family);
    archives = [await downloadArchive(ben, 0), await downloadArchive(ben, 1)];
  });

  test('has the documents in the first archive only', () => {
    deepEqual(
      archives.map((entries) => 'posts.txt' in entries),
      [true, false],
    );
  });

  test('continues the media in the second archive', () => {
    ok(Object.values(archives[1]).some((content) => content.equals(photo)));
  });

  test('lists each missing object once', () => {
    const countMissing = (entries) => String(entries['missing-files.txt']).match(/\.mp4/g).length;
    deepEqual(archives.map(countMissing), [5, 1]);
  });

  test('alerts the member when it is ready', async () => {
    deepEqual(
      (await listAlerts(ben, 'help')).map(({ title }) => title),
      ['Your download is ready'],
    );
  });
});

test('an export fails after three unsuccessful attempts', async () => {
  await seedMissingVideos(cat, 1);
  await cat.act('dataExport.create');
  const services = {
    objects: { sizeOf: () => Promise.reject(new Error('The object store is unavailable.')) },
  };
  for (const delayHours of [0, 1, 2]) {
    await rejects(sweep('dueDataExports', family, { services, now: Date.now() + delayHours * HOUR }));
  }
  await sweep('dueDataExports', family, { now: Date.now() + 3 * HOUR });
  equal((await getExport(cat)).status, 'failed');
});

test('an archive is removed if its export is deleted while it is being built', async () => {
  await seedMissingVideos(dan, 1);
  await dan.act('dataExport.create');
  const dataExport = await getExport(dan);
  const { objects } = serverContext().services;
  async function signUpload(key, terms) {
    await family.ref(getDataExportPath(dan.uid)).delete();
    return objects.signUpload(key, terms);
  }
  await sweep('dueDataExports', family, { services: { objects: { ...objects, signUpload } } });
  deepEqual(await listArchivePaths(dataExport), []);
});
