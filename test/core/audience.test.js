import { equal } from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { AUDIENCES, audienceKeyFor, canSee, widens } from '@porchlight/core/audience';
import { holds } from '../support/property.js';

const buildMemberArbitrary = (id, householdIds) =>
  fc.record({
    id: fc.constant(id),
    householdId: fc.constantFrom(...householdIds),
    role: fc.constantFrom('admin', 'member'),
    status: fc.constant('active'),
  });

const authors = buildMemberArbitrary('author', ['north', 'south']);
const readers = buildMemberArbitrary('reader', ['north', 'south', null]);
const audiences = fc.constantFrom(...AUDIENCES);

const buildPost = (author, audience) => ({
  authorId: author.id,
  audienceKey: audienceKeyFor(audience, author),
});

test('visibility depends on the audience and household, never on the role', () => {
  holds(
    fc.property(authors, readers, audiences, (author, reader, audience) => {
      const isHousemate = reader.householdId === author.householdId;
      const expected = { everyone: true, extended: true, household: isHousemate, self: false }[audience];
      equal(canSee(buildPost(author, audience), reader), expected);
    }),
  );
});

test('an author still sees their post after moving household', () => {
  holds(
    fc.property(authors, audiences, (author, audience) =>
      canSee(buildPost(author, audience), { ...author, householdId: 'west' }),
    ),
  );
});

test('an inactive member sees no post, including their own', () => {
  const statuses = fc.constantFrom('left', 'removed', 'deleted');
  holds(
    fc.property(authors, audiences, statuses, (author, audience, status) => {
      equal(canSee(buildPost(author, audience), { ...author, status }), false);
    }),
  );
});

test('every audience change that adds a reader counts as widening', () => {
  holds(
    fc.property(
      authors,
      audiences,
      authors,
      audiences,
      readers,
      (oldAuthor, oldAudience, newAuthor, newAudience, reader) => {
        const oldPost = buildPost(oldAuthor, oldAudience);
        const newPost = buildPost(newAuthor, newAudience);
        fc.pre(canSee(newPost, reader) && !canSee(oldPost, reader));
        return widens(oldPost.audienceKey, newPost.audienceKey);
      },
    ),
  );
});
