import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';

const parcels = createEntityAdapter({ sortComparer: (a, b) => a.order - b.order });

const slice = createSlice({
  name: 'outbox',
  initialState: parcels.getInitialState({ percent: {} }),
  reducers: {
    parcelSaved(state, { payload }) {
      parcels.setOne(state, payload);
      delete state.percent[payload.id];
    },
    parcelProgressed(state, { payload: { id, fraction } }) {
      if (state.entities[id]) state.percent[id] = Math.floor(fraction * 100);
    },
    parcelDropped(state, { payload: id }) {
      parcels.removeOne(state, id);
      delete state.percent[id];
    },
  },
});

export const { parcelSaved, parcelProgressed, parcelDropped } = slice.actions;
export const { selectAll: selectParcels, selectById: selectParcel } = parcels.getSelectors(
  (state) => state.outbox,
);
export default slice.reducer;
