import { deepEqual, equal, ok, throws } from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { applyConsentAnswer, getEffectiveStatus, selectConsenter } from '@porchlight/core/stories/consent';
import { EMPTY_DRAFT, appendParagraph, editDraft, mergeDraft } from '@porchlight/core/stories/drafts';
import { buildSuggestionPrompt } from '@porchlight/core/stories/prompt';
import { buildTree, personOf } from '@porchlight/core/tree';
import { buildSampleTree } from '../../dev/sample/tree.js';
import { holds } from '../support/property.js';

const MEMBER_NAMES = {
  rosa: 'Rosa Alvarez',
  elena: 'Elena Okafor',
  tomas: 'Tomás Alvarez',
  david: 'David Okafor',
};
const MEMBER_LINKS = Object.fromEntries(Object.keys(MEMBER_NAMES).map((uid) => [uid, { uid }]));

/** Returns the sample family's consent state. `persons` and `statuses` override or add records by id. */
function buildState({ persons = {}, statuses = {}, consents = [] } = {}) {
  const sample = buildSampleTree(MEMBER_LINKS);
  const personsById = Object.fromEntries(
    sample.persons.map((person) => [
      person.id,
      { ...person, linkedMemberIds: person.memberId ? [person.memberId] : [] },
    ]),
  );
  for (const [id, fields] of Object.entries(persons)) personsById[id] = { ...personsById[id], ...fields, id };
  return {
    tree: buildTree({ persons: Object.values(personsById), relations: sample.relations }),
    members: Object.entries(MEMBER_NAMES).map(([id, displayName]) => ({
      id,
      displayName,
      status: statuses[id] ?? 'active',
    })),
    consents,
  };
}

function getConsenterId(personId, overrides, authorId = 'elena') {
  const state = buildState(overrides);
  return selectConsenter(state, personOf(state.tree, personId), authorId).consenterId;
}

const rosaConsent = {
  id: 'a',
  personId: 'rosa',
  personName: 'Rosa Alvarez',
  birthYear: 1952,
  consenterId: 'rosa',
  subjectMemberId: 'rosa',
  status: 'granted',
};
const carmenConsent = {
  ...rosaConsent,
  personId: 'carmen',
  personName: 'Carmen Reyes',
  birthYear: 1928,
  subjectMemberId: null,
};
const rosaRefusal = { ...rosaConsent, id: 'b', status: 'declined' };
const carmenRefusal = { ...carmenConsent, id: 'b', status: 'declined' };
const deadRosaCopy = { givenName: 'rosa', surname: 'Álvarez.', deceased: true };

test('a member answers for themselves', () => {
  equal(getConsenterId('rosa'), 'rosa');
});

test('a member who is marked dead and unlinked still answers for themselves', () => {
  const rosa = { memberId: null, linkedMemberIds: ['rosa'], deathDate: '2026' };
  equal(getConsenterId('rosa', { persons: { rosa } }), 'rosa');
});

test('the nearest member answers for a dead relative', () => {
  equal(getConsenterId('carmen'), 'rosa');
});

test('the author never answers for a dead relative', () => {
  equal(getConsenterId('carmen', {}, 'rosa'), 'elena');
});

test('whoever entered the death never answers for it', () => {
  equal(getConsenterId('carmen', { persons: { carmen: { deathEnteredBy: ['rosa'] } } }), 'tomas');
});

test("a member's namesake from an earlier generation can have a story", () => {
  equal(getConsenterId('carmen', { persons: { carmen: deadRosaCopy } }), 'rosa');
});

const REFUSED_REQUESTS = [
  ['a living relative who is not a member', 'beatriz', {}, 'storyInviteFirst'],
  [
    'a former member who is marked dead',
    'rosa',
    { persons: { rosa: { deceased: true } }, statuses: { rosa: 'removed' } },
    'storyFormerMember',
  ],
  [
    'a deleted account',
    'rosa',
    { persons: { rosa: { memberId: null, deceased: true } }, statuses: { rosa: 'deleted' } },
    'storyFormerMember',
  ],
  [
    "a member's profile merged with the author's",
    'rosa',
    { persons: { rosa: { memberId: 'elena', linkedMemberIds: ['rosa', 'elena'] } } },
    'storySharedProfile',
  ],
  ['a dead copy of a member', 'copy', { persons: { copy: deadRosaCopy } }, 'storyNamesake'],
  [
    'a dead copy of a member whose profile was renamed',
    'copy',
    { persons: { copy: deadRosaCopy, rosa: { givenName: 'Other' } } },
    'storyNamesake',
  ],
  [
    'a new profile of a member who declined',
    'copy',
    { persons: { copy: { givenName: 'R', linkedMemberIds: ['rosa'] } }, consents: [rosaRefusal] },
    'storyDeclined',
  ],
  [
    'a copy of a dead relative whose story was declined',
    'copy',
    {
      persons: { copy: { givenName: 'Carmen', surname: 'Reyes', deceased: true } },
      consents: [carmenRefusal],
    },
    'storyDeclined',
  ],
  [
    'a dead person with no close member',
    'copy',
    { persons: { copy: { givenName: 'Zed', deceased: true } } },
    'storyNoConsenter',
  ],
];

for (const [description, personId, overrides, reason] of REFUSED_REQUESTS) {
  test(`a story about ${description} is refused`, () => {
    throws(() => getConsenterId(personId, overrides), { reason });
  });
}

test("one relative's grant does not override another's refusal", () => {
  const state = buildState({ consents: [{ ...carmenRefusal, consenterId: 'tomas' }] });
  equal(getEffectiveStatus(state, carmenConsent), 'declined');
});

for (const status of ['left', 'removed']) {
  test(`a member's consent is withdrawn when their status becomes "${status}"`, () => {
    equal(getEffectiveStatus(buildState({ statuses: { rosa: status } }), rosaConsent), 'declined');
  });
}

const INVALIDATING_EDITS = {
  'linked to a member': { linkedMemberIds: ['tomas'] },
  'no longer dead': { deceased: false, deathDate: null },
  'renamed after a member': { ...deadRosaCopy, birthDate: '1952' },
};

for (const [description, carmen] of Object.entries(INVALIDATING_EDITS)) {
  test(`a relative's consent stops applying when the profile is ${description}`, () => {
    equal(getEffectiveStatus(buildState({ persons: { carmen } }), carmenConsent), 'pending');
  });
}

test('a consent survives a correction of the name', () => {
  equal(
    getEffectiveStatus(buildState({ persons: { carmen: { givenName: 'Carmencita' } } }), carmenConsent),
    'granted',
  );
});

test('a decline also withdraws the grants to other authors', () => {
  const consents = applyConsentAnswer([rosaConsent, { ...rosaConsent, id: 'b' }], rosaConsent, 'declined', 5);
  deepEqual(
    consents.map(({ status }) => status),
    ['declined', 'declined'],
  );
});

test('lifting a decline grants consent to one author only', () => {
  const consents = applyConsentAnswer([rosaRefusal, { ...rosaRefusal, id: 'c' }], rosaRefusal, 'granted', 5);
  deepEqual(
    consents.map(({ status }) => status),
    ['granted', 'pending'],
  );
});

test('a polish request holds only the last paragraph of the draft', () => {
  const { tree } = buildState();
  const { messages } = buildSuggestionPrompt({
    tree,
    person: personOf(tree, 'rosa'),
    kind: 'polish',
    text: 'One\n\nTwo\n',
  });
  ok(messages[0].content.endsWith('\nDraft:\nTwo'));
});

test("accepting a suggestion never changes the author's words", () => {
  holds(
    fc.property(fc.string(), fc.string(), (text, addition) =>
      appendParagraph(text, addition).startsWith(text),
    ),
  );
});

const emptyStory = { ...EMPTY_DRAFT, conflictText: '' };
const applyDraft = (story, draft) => ({ ...story, ...mergeDraft(story, draft) });
const startBranch = (story, text, nowMs, newBranchId) =>
  editDraft(story, EMPTY_DRAFT, { text }, { nowMs, newBranchId });

test('concurrent drafts from two devices both survive, whatever their clocks say', () => {
  const edit = fc.record({ text: fc.string({ minLength: 1 }), nowMs: fc.nat(5) });
  holds(
    fc.property(edit, edit, (first, second) => {
      const drafts = [first, second].map(({ text, nowMs }, index) =>
        startBranch(emptyStory, text, nowMs, `b${index}`),
      );
      const story = drafts.reduce(applyDraft, emptyStory);
      return drafts.every(({ text }) => story.text.includes(text) || story.conflictText.includes(text));
    }),
  );
});

test('editing on a second device after seeing the first causes no conflict', () => {
  const story = applyDraft(emptyStory, startBranch(emptyStory, 'One', 100, 'phone'));
  const { text, conflictText } = applyDraft(story, startBranch(story, 'Two', 50, 'laptop'));
  deepEqual({ text, conflictText }, { text: 'Two', conflictText: '' });
});

test('an earlier save of the same device that arrives late changes nothing', () => {
  const firstDraft = startBranch(emptyStory, 'One', 100, 'phone');
  const secondDraft = editDraft(
    emptyStory,
    firstDraft,
    { text: 'Two' },
    { nowMs: 200, newBranchId: 'unused' },
  );
  equal(mergeDraft(applyDraft(emptyStory, secondDraft), firstDraft), null);
});

for (const names of [{ givenName: 'Rosa M.' }, { surname: 'Reyes' }]) {
  test(`a dead copy of a member with the name ${Object.values(names)} is refused`, () => {
    const persons = { copy: { ...deadRosaCopy, ...names } };
    throws(() => getConsenterId('copy', { persons }), { reason: 'storyNamesake' });
  });
}

test('relatives whose compound first names differ are not taken for one person', () => {
  const persons = {
    elena: { givenName: 'María José', surname: 'García', birthDate: '1930' },
    carmen: { givenName: 'María Carmen', surname: 'García' },
  };
  equal(getConsenterId('carmen', { persons }), 'rosa');
});
