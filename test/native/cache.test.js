import AsyncStorage from '@react-native-async-storage/async-storage';
import createCache, { TOTAL_MAX, VALUE_MAX } from '../../mobile/src/store/cache';
import openDrawer from '../../mobile/src/store/drawer';

const buildDocuments = (count) =>
  Array.from({ length: count }, (_, index) => ({ id: `doc-${index}`, text: 'x'.repeat(10_000) }));

let cache;
beforeEach(async () => {
  await AsyncStorage.clear();
  cache = createCache();
  cache.open('ann');
});

test('a value stored in format 1 is read back', async () => {
  await AsyncStorage.setItem(
    'porchlight/ann/cache/posts',
    '{"format":1,"value":{"docs":[{"id":"a"}],"savedAt":1}}',
  );
  expect(await cache.read('posts')).toEqual([{ id: 'a' }]);
});

test('a corrupt value is treated as a cache miss', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await AsyncStorage.setItem('porchlight/ann/cache/posts', '{"format":1,"val');
  expect(await cache.read('posts')).toBeUndefined();
});

test('one account cannot read another account’s cache', async () => {
  await cache.write('posts', buildDocuments(1));
  cache.open('ben');
  expect(await cache.read('posts')).toBeUndefined();
});

test('a result is truncated to VALUE_MAX', async () => {
  await cache.write('posts', buildDocuments(100));
  expect(JSON.stringify(await cache.read('posts')).length).toBeLessThanOrEqual(VALUE_MAX);
});

test('the oldest entry is evicted past TOTAL_MAX', async () => {
  const documents = buildDocuments(20);
  const entryCount = Math.ceil(TOTAL_MAX / JSON.stringify(documents).length);
  for (let index = 0; index < entryCount; index += 1) await cache.write(`query-${index}`, documents);
  expect([await cache.read('query-0'), await cache.read('query-1')]).toEqual([undefined, documents]);
});

test('on a full device the cache is evicted to store a draft', async () => {
  await cache.write('posts', buildDocuments(1));
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await openDrawer('ann', 'drafts').keep('post', { text: 'Hello' });
  expect(await AsyncStorage.getAllKeys()).toEqual(['porchlight/ann/drafts/post']);
});

test('a write that fails on a full device removes the outdated value', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await cache.write('posts', buildDocuments(1));
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await cache.write('posts', buildDocuments(2));
  expect(await cache.read('posts')).toBeUndefined();
});
