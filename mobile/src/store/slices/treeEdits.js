import { createSlice } from '@reduxjs/toolkit';
import { sessionChanged } from './session';

// The undo stack: this session's tree edits, oldest first, each `{editId, description}`.
const slice = createSlice({
  name: 'treeEdits',
  initialState: [],
  reducers: {
    treeEditSaved: (edits, { payload: edit }) => [...edits, edit],
    treeEditRemoved: (edits, { payload: editId }) => edits.filter((edit) => edit.editId !== editId),
    treeEditsDismissed: () => [],
  },
  extraReducers: (builder) =>
    builder.addCase(sessionChanged, (edits, { payload }) => (payload.me === null ? [] : edits)),
  selectors: { selectLastTreeEdit: (edits) => edits.at(-1) },
});

export const { treeEditSaved, treeEditRemoved, treeEditsDismissed } = slice.actions;
export const { selectLastTreeEdit } = slice.selectors;
export default slice.reducer;
