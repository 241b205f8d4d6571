import { ok } from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { deleteDoc, doc, serverTimestamp, setDoc, terminate, updateDoc } from 'firebase/firestore';
import { DAY } from '@porchlight/core/time';
import { purchasePlan } from './admin.js';
import { registerDevice, runDigestJob, setSettings } from './alerts.js';
import { bareClient } from './client.js';
import { buildGedcom, makeFamilyWithTree, uploadGedcomAs } from './imports.js';
import { SCHOOL, saveSchool, startShare, writePosition } from './location.js';
import { editProfile, runTreeEdit } from './tree.js';
import { makeFamily, postAs, scene, serverContext, stranger, uploadAs, waitUntil } from './world.js';
import { grantAgentRole } from '../../backend/models/agents.js';
import { syncMemberPerson } from '../../backend/models/tree/index.js';
import { markReadAs, reactToMessageAs, sendMessageAs, syncChannels } from '../../dev/chatDriver.js';
import { createAlbumAs } from '../../dev/mediaDriver.js';
import { createEventAs, createTaskAs, writeRsvpAs } from '../../dev/plan.js';

// Each `populate…` function takes the fixture. Every text that `subject` writes contains `marker`.

const createUniqueWord = (prefix) => `${prefix}${randomBytes(6).toString('hex')}`;

async function populateFormerFamily({ name, marker, photo }) {
  const { family, olga, [name.toLowerCase()]: subject } = await makeFamily({ Olga: null, [name]: null });
  await syncChannels(olga, subject);
  await postAs(subject, { text: marker, photos: [photo] });
  await sendMessageAs(subject, 'family', { text: marker });
  await olga.act('member.remove', { memberId: subject.uid });
  return { subject, formerFamily: family };
}

async function populateProfile({ subject, name, photo, getClientRef }) {
  const memberPath = `members/${subject.uid}`;
  await updateDoc(getClientRef(memberPath), { photoId: await uploadAs(subject, memberPath, photo) });
  await setDoc(getClientRef(`${memberPath}/settings/timeZone`), { timeZone: 'Asia/Tokyo' });
  await registerDevice(subject);
  await purchasePlan(subject, 'plus');
  await grantAgentRole(serverContext(), { email: subject.email, displayName: name });
  await stranger().act('signIn.sendCode', { address: subject.email });
}

async function populateTree({ family, subject, ann, photo }) {
  const personId = await syncMemberPerson(serverContext({ familyId: family.id }), subject.uid);
  await editProfile(subject, personId, { photoId: await uploadAs(subject, `persons/${personId}`, photo) });
  await runTreeEdit(subject, 'addChild', { personId, relative: { profile: { givenName: 'Kit' } } });
  const claimed = await runTreeEdit(ann, 'addPerson', { profile: { givenName: 'Lee' } });
  await subject.act('tree.claim', { personId: claimed.personId });
  await subject.act('tree.export');
  return { personId };
}

async function populateAdmin({ subject, ann, ben, marker }) {
  await ann.act('member.setRole', { memberId: subject.uid, role: 'admin' });
  await subject.act('invite.create', { inviteeName: marker });
  await uploadGedcomAs(subject, buildGedcom(['0 @I1@ INDI', `1 NAME ${marker}`]), `${marker}.ged`);
  const people = [{ name: 'Pat', address: `${marker}@example.com` }];
  await subject.act('groupImport.create', { importId: subject.newId(), people });
  await postAs(ben, { text: 'For the south', audience: 'household' });
  await ann.act('household.assign', { memberId: subject.uid, householdId: 'south' });
}

async function populateWall({ family, subject, ann, ben, marker, photo, getClientRef }) {
  const ownPost = await postAs(subject, { text: marker, photos: [photo] });
  const otherPost = await postAs(ann, { text: 'Lunch on Sunday', photos: [photo] });
  const buildComment = (post, author, text, createdAt) => ({
    postId: post.id,
    authorId: author.uid,
    text,
    createdAt,
  });
  for (const post of [ownPost, otherPost]) {
    await family
      .ref(`${post.path}/comments/${ben.newId()}`)
      .set(buildComment(post, ben, 'Lovely', new Date()));
  }
  await setDoc(
    getClientRef(`${otherPost.path}/comments/${subject.newId()}`),
    buildComment(otherPost, subject, marker, serverTimestamp()),
  );
  await setDoc(getClientRef(`${otherPost.path}/reactions/${subject.uid}`), {
    postId: otherPost.id,
    memberId: subject.uid,
    emoji: '❤️',
  });
  const retractedPost = await postAs(subject, { text: marker });
  await deleteDoc(getClientRef(retractedPost.path));
  return { ownPost, otherPost };
}

async function populateAlbums({ subject, ann, marker, photo }) {
  const ownAlbum = await createAlbumAs(subject, { title: marker });
  const otherAlbum = await createAlbumAs(ann);
  await uploadAs(subject, ownAlbum.path, photo);
  await uploadAs(subject, otherAlbum.path, photo);
  return {
    otherAlbum,
    contributedMediaId: await uploadAs(ann, ownAlbum.path, photo),
    otherAlbumMediaId: await uploadAs(ann, otherAlbum.path, photo),
  };
}

async function populateChat({ subject, ann, ben, marker, getClientRef }) {
  const { channelId: directChannelId } = await subject.act('channel.openDirect', { memberId: ben.uid });
  const quotedMessage = await sendMessageAs(subject, 'family', { text: marker });
  const reply = await sendMessageAs(ann, 'family', { text: 'I agree', replyToId: quotedMessage.id });
  await reactToMessageAs(subject, reply, '❤️');
  await sendMessageAs(subject, 'family', { text: marker });
  const attachment = { type: 'file', content: Buffer.from(marker), name: `${marker}.txt` };
  await sendMessageAs(subject, directChannelId, { attachment });
  await markReadAs(subject, directChannelId);

  const { call } = await subject.act('call.start', { kind: 'voice', memberId: ben.uid });
  await ben.act('call.join', { callId: call.id });
  const signal = { senderId: subject.uid, recipientId: ben.uid, payload: JSON.stringify({ marker }) };
  await setDoc(getClientRef(`calls/${call.id}/signals/${subject.uid}_${ben.uid}`), signal);
  return { directChannelId, reply };
}

async function populatePlan({ subject, ann, marker }) {
  await createEventAs(subject, { title: marker, place: marker, notes: marker, invitees: [ann] });
  await createTaskAs(subject, { title: marker, assignee: ann });
  const otherEvent = await createEventAs(ann, { title: 'Picnic', invitees: [subject] });
  await writeRsvpAs(subject, otherEvent.id, 'yes');
  return { otherEvent };
}

async function populateLocation({ subject, ann, marker, getClientRef }) {
  const place = { ownerId: subject.uid, watchedMemberId: ann.uid, name: marker, ...SCHOOL, radiusM: 100 };
  await setDoc(getClientRef(`savedPlaces/${subject.newId()}`), place);
  await saveSchool(ann, subject);
  await writePosition(subject, await startShare(subject, [ann]), { distanceM: 0 });
}

async function populateAi({ subject, ann, marker, personId }) {
  for (const [person, question] of [
    [subject, marker],
    [ann, 'What is new?'],
  ]) {
    await person.act('ask.setConsent', { hasConsented: true });
    await person.act('ask.sendQuestion', {
      answerId: person.newId(),
      conversationId: person.newId(),
      question,
    });
  }
  const { storyId } = await subject.act('story.requestConsent', { personId });
  await subject.act('story.publish', {
    storyId,
    title: marker,
    text: marker,
    branchId: null,
    baseEditedAt: 0,
    editedAt: Date.now(),
  });
}

async function populateHelp({ family, subject, ben, cat, marker, ownPost, otherPost, getClientRef }) {
  const report = { recipient: 'support', reason: 'other' };
  await subject.act('help.ask', { ticketId: subject.newId(), question: marker });
  await subject.act('report.create', { ...report, targetPath: otherPost.path, note: marker });
  await ben.act('report.create', { ...report, targetPath: ownPost.path, note: '' });
  await setDoc(getClientRef(`members/${subject.uid}/blocks/${cat.uid}`), {
    blockedId: cat.uid,
    createdAt: serverTimestamp(),
  });
  await family
    .ref(`members/${cat.uid}/blocks/${subject.uid}`)
    .set({ blockedId: subject.uid, createdAt: new Date() });
}

async function populateDigests({ family, directChannelId }) {
  await waitUntil(async () => ok((await family.get(`channels/${directChannelId}`)).lastMessage));
  await runDigestJob(family, Date.now() + 8 * DAY);
}

/**
 * Creates `subject`, a member with the unique `name`, who has data in every collection of `family` and was earlier
 * removed from `formerFamily`. Also returns the other members and the items of theirs that `subject` touched.
 */
export async function createPopulatedAccount() {
  const content = {
    name: createUniqueWord('Name'),
    marker: createUniqueWord('word'),
    photo: await scene('lake', 0, 120),
  };
  const [{ subject, formerFamily }, world] = await Promise.all([
    populateFormerFamily(content),
    makeFamilyWithTree({ Ann: 'north', Ben: 'south', Cat: 'south' }),
  ]);
  const { family, ann, ben } = world;
  const { code } = await ann.act('invite.create', { inviteeName: content.name });
  Object.assign(subject, await subject.act('invite.redeem', { code, displayName: content.name }));
  await ann.act('household.assign', { memberId: subject.uid, householdId: 'north' });
  await syncChannels(subject, ann, ben);
  await setSettings(ann, 'notifications', { wall: 'instant' });

  const { db: clientDb } = await bareClient(subject);
  const getClientRef = (path) => doc(clientDb, family.ref(path).path);
  const fixture = { ...world, ...content, subject, formerFamily, getClientRef };
  for (const populate of [
    populateProfile,
    populateTree,
    populateAdmin,
    populateWall,
    populateAlbums,
    populateChat,
    populatePlan,
    populateLocation,
    populateAi,
    populateHelp,
    populateDigests,
  ]) {
    Object.assign(fixture, await populate(fixture));
  }
  await subject.act('dataExport.create');
  await terminate(clientDb);
  return fixture;
}
