import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'session',
  // `stage` is starting, signedOut, noFamily or member.
  // `notice` is a refusal that says why the person is back at the door. `invite` is one that they are about to accept.
  initialState: {
    stage: 'starting',
    online: true,
    uid: null,
    account: null,
    me: null,
    notice: null,
    invite: null,
  },
  reducers: { sessionChanged: (state, { payload }) => ({ ...state, ...payload }) },
  selectors: {
    selectMe: (session) => session.me,
    selectFamilyId: (session) => session.me?.familyId,
    selectOnline: (session) => session.online,
    selectStage: (session) => session.stage,
  },
});

export const { sessionChanged } = slice.actions;
export const { selectMe, selectFamilyId, selectOnline, selectStage } = slice.selectors;
export default slice.reducer;
