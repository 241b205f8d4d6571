import { createSlice, nanoid } from '@reduxjs/toolkit';
import { explain } from '../../i18n';

const slice = createSlice({
  name: 'toasts',
  initialState: { shown: null },
  reducers: {
    showToast: {
      prepare: (text, tone = 'success') => ({ payload: { id: nanoid(), text, tone } }),
      reducer: (_, { payload }) => ({ shown: payload }),
    },
    toastEnded: () => ({ shown: null }),
  },
});

export const { showToast, toastEnded } = slice.actions;
export const showError = (error) => showToast(explain(error), 'error');
export default slice.reducer;
