import { deferWatch } from '../../mobile/src/api/deferWatch';

const flushPromises = () => new Promise(setImmediate);
const createWatch = () => ({ more: jest.fn(), stop: jest.fn() });

test('does not start before it is ready', async () => {
  const startWatch = jest.fn(createWatch);
  deferWatch(new Promise(() => {}), startWatch, jest.fn());
  await flushPromises();
  expect(startWatch).not.toHaveBeenCalled();
});

test('never starts if it was stopped first', async () => {
  const startWatch = jest.fn(createWatch);
  deferWatch(Promise.resolve(), startWatch, jest.fn()).stop();
  await flushPromises();
  expect(startWatch).not.toHaveBeenCalled();
});

test.each(['more', 'stop'])('forwards %s to the started watch', async (methodName) => {
  const watch = createWatch();
  const handle = deferWatch(Promise.resolve(), () => watch, jest.fn());
  await flushPromises();
  handle[methodName]();
  expect(watch[methodName]).toHaveBeenCalledTimes(1);
});

test('reports an error thrown while starting', async () => {
  const error = new Error('Invalid query.');
  const onError = jest.fn();
  function startWatch() {
    throw error;
  }
  deferWatch(Promise.resolve(), startWatch, onError);
  await flushPromises();
  expect(onError).toHaveBeenCalledWith(error);
});
