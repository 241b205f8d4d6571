import { createSlice } from '@reduxjs/toolkit';
import { SCHEMES, TEXT_SCALES } from '../../theme/tokens';
import openDrawer from '../drawer';

const drawer = openDrawer(
  'device',
  'appearance',
  ({ scheme, textScale }) => SCHEMES.includes(scheme) && TEXT_SCALES.includes(textScale),
);

const slice = createSlice({
  name: 'appearance',
  initialState: { scheme: 'dark', textScale: 1 },
  reducers: { changed: (state, { payload }) => ({ ...state, ...payload }) },
});

export const loadAppearance = () => async (dispatch) =>
  dispatch(slice.actions.changed(await drawer.read('chosen')));

export const chooseAppearance = (choice) => (dispatch, getState) => {
  dispatch(slice.actions.changed(choice));
  return drawer.keep('chosen', getState().appearance);
};

export default slice.reducer;
