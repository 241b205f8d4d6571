import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import useDraft from '../../mobile/src/hooks/useDraft';
import { makeRuntime } from './support/runtime';

const { store } = makeRuntime();
const StoreProvider = ({ children }) => <Provider store={store}>{children}</Provider>;
const renderDraft = () =>
  renderHook(() => useDraft('post', { text: '', videoId: null }), { wrapper: StoreProvider });

describe('a change from a closed screen, such as a finished compression,', () => {
  const expected = { text: 'Newer text', videoId: 'ann_1.video' };
  let changeFromClosedScreen, reopened;

  beforeEach(async () => {
    await AsyncStorage.clear();
    const closed = await renderDraft();
    changeFromClosedScreen = closed.result.current.change;
    await closed.unmount();
    reopened = await renderDraft();
    await act(() => reopened.result.current.change({ text: expected.text }));
  });

  test('appears in the reopened screen', async () => {
    await act(() => changeFromClosedScreen({ videoId: expected.videoId }));
    expect(reopened.result.current.draft).toEqual(expected);
  });

  test('is merged into a newer stored draft', async () => {
    await reopened.unmount();
    await changeFromClosedScreen({ videoId: expected.videoId });
    const { result } = await renderDraft();
    await waitFor(() => expect(result.current.draft).toEqual(expected));
  });
});

test('two open screens of one draft show the same text', async () => {
  const lowerScreen = await renderDraft();
  const upperScreen = await renderDraft();
  await act(() => upperScreen.result.current.change({ text: 'Typed above' }));
  expect(lowerScreen.result.current.draft.text).toBe('Typed above');
});
