import '../../support/testStack.js';
import { idOf } from '@porchlight/core/ids';
import { createAlbumAs } from '../../../dev/mediaDriver.js';
import { createTaskAs } from '../../../dev/plan.js';
import { createGroupChat } from '../../support/chat.js';
import { startShare } from '../../support/location.js';
import { readTree, runTreeEdit } from '../../support/tree.js';
import { addPlan, makeFamily, postAs, scene, uploadAs } from '../../support/world.js';

export const PRIVATE_TEXT = 'Only for this family';

/**
 * Creates a family with one document of each kind that actions refer to. Returns the `family`, the `paths` of those
 * documents, and `idsByField`, which maps the name of an input field to the id of such a document.
 */
export async function createPopulatedFamily() {
  const { ann, ben, family } = await makeFamily({ Ann: 'north', Ben: 'north' });
  const post = await postAs(ben, { text: PRIVATE_TEXT });
  const album = await createAlbumAs(ann, { title: PRIVATE_TEXT });
  const mediaId = await uploadAs(ann, album.path, await scene('lake', 0, 480));
  const task = await createTaskAs(ann, { title: PRIVATE_TEXT });
  const channelId = await createGroupChat(ann, [ben], PRIVATE_TEXT);
  const share = await startShare(ann, [ben]);
  const invite = await ann.act('invite.create');
  const { call } = await ann.act('call.start', { kind: 'voice', memberId: ben.uid });
  const report = { targetPath: post.path, recipient: 'support', reason: 'spam', note: PRIVATE_TEXT };
  const { reportId } = await ann.act('report.create', report);
  const ticketId = ann.newId();
  await ann.act('help.ask', { ticketId, question: PRIVATE_TEXT });
  const profile = { givenName: PRIVATE_TEXT };
  const { personId } = await runTreeEdit(ann, 'addPerson', { profile });
  await runTreeEdit(ann, 'addPartner', { personId, relative: { profile } });
  const [relation] = (await readTree(ann)).relations;
  const { importId } = await ann.act('import.create', { fileName: PRIVATE_TEXT, bytes: 1 });
  await addPlan(ann, 'plus');
  const { storyId } = await ann.act('story.requestConsent', await ann.act('tree.addSelf'));

  const pathsByField = {
    albumId: album.path,
    callId: `calls/${call.id}`,
    channelId: `channels/${channelId}`,
    householdId: 'households/north',
    importId: `imports/${importId}`,
    inviteId: `invites/${invite.id}`,
    mediaId: `media/${mediaId}`,
    memberId: `members/${ben.uid}`,
    personId: `persons/${personId}`,
    postId: post.path,
    relationId: `relations/${relation.id}`,
    reportId: `reports/${reportId}`,
    shareId: `locationShares/${share.id}`,
    storyId: `stories/${storyId}`,
    taskId: task.path,
    ticketId: `helpTickets/${ticketId}`,
  };
  const idsByField = {
    ...Object.fromEntries(Object.entries(pathsByField).map(([name, path]) => [name, idOf(path)])),
    id: mediaId,
    holder: album.path,
    targetPath: post.path,
    files: [{ holder: album.path, name: mediaId }],
    inviteeIds: [ben.uid],
    memberIds: [ben.uid],
    viewerIds: [ben.uid],
  };
  return { family, paths: Object.values(pathsByField), idsByField };
}
