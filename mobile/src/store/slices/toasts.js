import { createSlice, nanoid } from '@reduxjs/toolkit';
import { explain } from '../../i18n';

const slice = createSlice({
  name: 'toasts',
  initialState: { shown: null, modalLayerIds: [] },
  reducers: {
    showToast: {
      prepare: (text, tone = 'success') => ({ payload: { id: nanoid(), text, tone } }),
      reducer: (state, { payload }) => ({ ...state, shown: payload }),
    },
    toastEnded: (state) => ({ ...state, shown: null }),
    modalLayerMounted(state, { payload: layerId }) {
      state.modalLayerIds.push(layerId);
    },
    modalLayerUnmounted(state, { payload: layerId }) {
      state.modalLayerIds = state.modalLayerIds.filter((id) => id !== layerId);
    },
  },
});

export const { showToast, toastEnded, modalLayerMounted, modalLayerUnmounted } = slice.actions;
export const showError = (error) => showToast(explain(error), 'error');
export default slice.reducer;
