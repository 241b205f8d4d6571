/** Returns `enqueue(task)`, which runs tasks one at a time. A rejection reaches only that task's caller. */
export default function createSerialQueue() {
  let tail = Promise.resolve();
  return function enqueue(task) {
    const result = tail.then(() => task());
    tail = Promise.allSettled([result]);
    return result;
  };
}
