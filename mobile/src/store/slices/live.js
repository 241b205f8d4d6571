import { createSlice, original } from '@reduxjs/toolkit';

const same = (a, b) => a === b || JSON.stringify(a) === JSON.stringify(b);

// An unchanged document keeps its identity, so its row is not drawn again.
function reuse(before = [], after) {
  const known = new Map(before.map((doc) => [doc.id, doc]));
  return after.map((doc) => (known.has(doc.id) && same(known.get(doc.id), doc) ? known.get(doc.id) : doc));
}

const slice = createSlice({
  name: 'live',
  initialState: {},
  reducers: {
    feedRecalled(state, { payload: { key, docs } }) {
      state[key] ??= { docs, status: 'cached', hasMore: false };
    },
    feedAnswered(state, { payload: { key, docs, hasMore } }) {
      state[key] = { docs: reuse(original(state)[key]?.docs, docs), status: 'live', hasMore };
    },
    feedFailed(state, { payload: { key, reason } }) {
      state[key] = {
        docs: [],
        status: reason === 'notAllowed' ? 'denied' : 'failed',
        hasMore: false,
        reason,
      };
    },
    feedClosed(state, { payload: key }) {
      delete state[key];
    },
  },
});

export const { feedRecalled, feedAnswered, feedFailed, feedClosed } = slice.actions;
export default slice.reducer;
