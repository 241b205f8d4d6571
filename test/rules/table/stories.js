import {
  queryPublishedStoriesByPerson,
  queryStoriesByAuthor,
  queryStoryConsentsByConsenter,
} from '@porchlight/core/queries/stories';
import { MEMBERS } from '../support/harness.js';

const STORY = { personId: 'p', authorId: 'owner', consenterId: 'member', text: 'Once' };

export default [
  {
    name: 'a draft story',
    path: 'stories/a',
    data: { ...STORY, consentStatus: 'pending', status: 'draft' },
    change: { consentStatus: 'granted' },
    query: () => queryStoriesByAuthor('owner'),
    get: ['owner'],
    list: ['owner'],
  },
  {
    name: 'a published story',
    path: 'stories/a',
    data: { ...STORY, consentStatus: 'granted', status: 'published' },
    query: () => queryPublishedStoriesByPerson('p'),
    get: MEMBERS,
    list: MEMBERS,
  },
  {
    name: 'stories listed without an author or status filter',
    path: 'stories/a',
    data: { ...STORY, consentStatus: 'granted', status: 'published' },
    get: MEMBERS,
  },
  {
    path: 'storyConsents/a',
    data: { personId: 'p', authorId: 'member', consenterId: 'owner', status: 'pending' },
    change: { status: 'granted' },
    query: () => queryStoryConsentsByConsenter('owner'),
    get: ['owner'],
    list: ['owner'],
  },
];
