import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { Provider } from 'react-redux';
import { HOUR, MINUTE } from '@porchlight/core/time';
import LiveLocationSheet from '../../mobile/src/screens/location/LiveLocationSheet';
import { buildLocation, mockLocationActions, resetLocationMocks } from './support/location';
import renderApp from './support/renderApp';

beforeEach(resetLocationMocks);

describe('the screens', () => {
  async function submitShareSheet(modeLabel) {
    const { api } = await renderApp({ path: 'location' });
    mockLocationActions(api);
    await fireEvent.press(await screen.findByRole('button', { name: 'Share my location' }));
    await fireEvent.press(screen.getByLabelText(modeLabel));
    await fireEvent.press(await screen.findByLabelText('Ben'));
    await fireEvent.press(screen.getByLabelText('Start sharing'));
  }

  test('Always shows the disclosure before any permission prompt', async () => {
    await submitShareSheet(/^Always/);
    expect(screen.getByText(/even when the app is closed or not in use/)).toBeOnTheScreen();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    await fireEvent.press(screen.getByLabelText('Agree and continue'));
    expect(await screen.findByText('You are sharing your location')).toBeOnTheScreen();
  });

  test('a denied permission links to the system settings', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await submitShareSheet('1 hour');
    await fireEvent.press(await screen.findByLabelText('Open settings'));
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('without a map, the list shows each position’s age and accuracy', async () => {
    const lastAt = Date.now() - 5.5 * MINUTE;
    const { api } = await renderApp({ path: 'location' });
    mockLocationActions(api);
    expect(await screen.findByText(/The map is not set up/)).toBeOnTheScreen();
    await act(async () =>
      api.put({
        'locationShares/ben_1': {
          sharerId: 'ben',
          viewerIds: ['ann'],
          mode: 'always',
          status: 'active',
          startedAt: lastAt,
          endsAt: lastAt + HOUR,
        },
        'locationPositions/ben_1': {
          sharerId: 'ben',
          lastLat: 1,
          lastLng: 2,
          accuracyM: 40,
          lastAt,
          receivedAt: lastAt,
        },
      }),
    );
    expect(await screen.findByText(/5 min ago · within 40 m/)).toBeOnTheScreen();
  });

  test('the chat sheet reports the id of the share that it starts', async () => {
    const { api, store, locationTracker } = await renderApp({ path: 'places' });
    mockLocationActions(api);
    await screen.findByLabelText('Add a place');
    const onStarted = jest.fn();
    await render(
      <Provider store={store}>
        <NavigationContainer>
          <LiveLocationSheet channel={{ id: 'family' }} onStarted={onStarted} onClose={jest.fn()} />
        </NavigationContainer>
      </Provider>,
    );
    await fireEvent.press(screen.getByLabelText('Start sharing'));
    await waitFor(() => expect(onStarted).toHaveBeenCalledWith('ann_1'));
    // Clears the share's 15-minute timer, which would keep the process alive.
    await act(() => locationTracker.stopShares({ id: 'ann' }, ['ann_1']));
  });

  test('a chat bubble shows an expired share as stopped before any job has run', async () => {
    const documents = {
      'channels/family': { type: 'group', name: null, memberIds: ['ann', 'ben'] },
      'channels/family/messages/ben_2': {
        channelId: 'family',
        senderId: 'ben',
        text: '',
        sentAt: 1000,
        locationShareId: 'ben_1',
      },
    };
    const { api } = await renderApp({ path: 'chat/family', documents });
    mockLocationActions(api);
    const expiredShare = { sharerId: 'ben', viewerIds: ['ann'], mode: 'm15', status: 'active', endsAt: 2000 };
    await act(async () => api.put({ 'locationShares/ben_1': expiredShare }));
    expect(await screen.findByText('Stopped sharing')).toBeOnTheScreen();
  });

  test('a place can be saved at the device’s position', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(buildLocation(51.5));
    const { api } = await renderApp({ path: 'places' });
    await fireEvent.press(await screen.findByLabelText('Add a place'));
    await fireEvent.changeText(await screen.findByLabelText('Name'), 'Home');
    await fireEvent.press(screen.getByLabelText('Where I am now'));
    await screen.findByDisplayValue('51.50000, 0.00000');
    await fireEvent.press(screen.getByLabelText('Ben'));
    await fireEvent.press(screen.getByLabelText('Save place'));
    await waitFor(() => expect(api.commitOnce).toHaveBeenCalled());
    expect(api.commitOnce.mock.lastCall[0].writes[0].set).toEqual({
      ownerId: 'ann',
      watchedMemberId: 'ben',
      name: 'Home',
      lat: 51.5,
      lng: 0,
      radiusM: 200,
    });
  });
});
