import { readdir } from 'node:fs/promises';
import { accountsWithAddress } from '@porchlight/core/queries/family';
import { PASSWORD, createPerson, joinFamily, serverContext, uploadAs } from '../driver.js';
import { FAMILY_NAME, HOUSEHOLDS, PEOPLE, emailOf } from './people.js';
import { portrait } from './pictures.js';

async function seedPeople() {
  const people = {};
  for (const [key, { name }] of Object.entries(PEOPLE)) people[key] = await createPerson(name, emailOf(key));
  const [founder, ...relatives] = Object.values(people);
  Object.assign(
    founder,
    await founder.act('family.create', { name: FAMILY_NAME, displayName: founder.name }),
  );
  for (const relative of relatives) await joinFamily(founder, relative);

  const ctx = serverContext({ familyId: founder.familyId });
  for (const [id, name] of Object.entries(HOUSEHOLDS)) {
    const memberIds = Object.keys(PEOPLE)
      .filter((key) => PEOPLE[key].household === id)
      .map((key) => people[key].uid);
    await ctx.family.ref(`households/${id}`).set({ name, memberIds, archived: false });
  }
  for (const [key, { household, face }] of Object.entries(PEOPLE)) {
    const path = `members/${people[key].uid}`;
    await ctx.family
      .ref(path)
      .update({ householdId: household, photoId: await uploadAs(people[key], path, await portrait(face)) });
  }
  return { ctx, people };
}

/** Makes the sample family unless it is there. Each file in parts/ then adds one feature's share, in name order. */
export async function seedSample() {
  if (await serverContext().root.count(accountsWithAddress(emailOf('elena')))) return;
  const sample = await seedPeople();
  for (const file of (await readdir(new URL('parts', import.meta.url))).sort()) {
    await (await import(`./parts/${file}`)).default(sample);
  }
}

export const describeLogins = () =>
  [
    `Test logins (choose "Use a password"; it is "${PASSWORD}"):`,
    ...Object.entries(PEOPLE).map(
      ([key, { note, household }]) => `  ${emailOf(key).padEnd(20)} ${note}, ${HOUSEHOLDS[household]}`,
    ),
  ].join('\n');
