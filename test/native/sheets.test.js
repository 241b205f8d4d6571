import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { t } from '../../mobile/src/i18n';
import { showToast } from '../../mobile/src/store/slices/toasts';
import renderApp from './support/renderApp';

async function openRenameSheet() {
  const runtime = await renderApp({ path: 'members' });
  await fireEvent.press(await screen.findByLabelText(t('members.renameFamily')));
  return runtime;
}

const getModal = () => screen.container.queryAll(({ type }) => type === 'Modal')[0];

test('a toast is drawn inside an open sheet', async () => {
  const { store } = await openRenameSheet();
  await act(async () => store.dispatch(showToast('Copied')));
  expect(within(getModal()).getByText('Copied')).toBeOnTheScreen();
});

test('a toast stays after its sheet closes', async () => {
  const { store } = await openRenameSheet();
  await act(async () => store.dispatch(showToast('Copied')));
  await fireEvent.press(screen.getByLabelText('Close'));
  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

test('a sheet does not cover a screen that a link opens', async () => {
  await openRenameSheet();
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  await act(async () => handleUrl({ url: 'porchlight://terms' }));
  await screen.findByText('Keeping children safe');
  expect(getModal()).toBeUndefined();
});
