import { deepEqual } from 'node:assert/strict';
import { test } from 'node:test';
import { buildTree } from '@porchlight/core/tree';
import { buildSearchIndex, searchPersons } from '@porchlight/core/tree/search';

const persons = [
  { id: 'soren', givenName: 'Søren', surname: 'Yılmaz' },
  { id: 'ines', givenName: 'Inés', surname: 'Reyes', birthName: 'Luna' },
  { id: 'unnamed' },
  { id: 'placeholder', unknown: true },
];
const searchIndex = buildSearchIndex(buildTree({ persons, relations: [] }));
const searchIds = (query) => searchPersons(searchIndex, query).map(({ id }) => id);

test('search ignores case and accents', () => deepEqual(searchIds('INES'), ['ines']));
test('search transliterates letters that have no decomposition', () =>
  deepEqual(searchIds('soren yilmaz'), ['soren']));
test('search matches words in any order', () => deepEqual(searchIds('rey inés'), ['ines']));
test('search matches the birth name', () => deepEqual(searchIds('luna'), ['ines']));
test('an empty query lists everyone but placeholders, by name', () =>
  deepEqual(searchIds(''), ['ines', 'soren', 'unnamed']));
