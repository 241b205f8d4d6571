import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import YandexMap from '../../mobile/src/services/map/YandexMap';
import { resetLocationMocks } from './support/location';

const { mockPostMessage } = jest.requireMock('react-native-webview');

beforeEach(resetLocationMocks);

describe('the map WebView', () => {
  const pins = [{ id: 'ben', kind: 'member', lat: 1, lng: 2, radiusM: 15, label: 'Ben' }];

  async function renderMap(props) {
    await render(
      <YandexMap
        url="https://map.example/?apikey=key"
        pins={pins}
        camera={{ lat: 1, lng: 2, zoom: 15 }}
        {...props}
      />,
    );
    return screen.getByLabelText('Map');
  }

  test('receives the pins once the page is ready', async () => {
    await fireEvent(await renderMap(), 'message', { nativeEvent: { data: '{"type":"ready"}' } });
    expect(JSON.parse(mockPostMessage.mock.lastCall[0]).pins).toEqual(pins);
  });

  test('opens another origin in the browser instead', async () => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue();
    const { props } = await renderMap();
    expect(props.onShouldStartLoadWithRequest({ url: 'https://terms.example/', isTopFrame: true })).toBe(
      false,
    );
    expect(Linking.openURL).toHaveBeenCalledWith('https://terms.example/');
  });

  test('reports a load failure', async () => {
    const onError = jest.fn();
    await fireEvent(await renderMap({ onError }), 'error', { nativeEvent: { description: 'offline' } });
    expect(onError).toHaveBeenCalledWith(new Error('The map WebView failed: offline.'));
  });
});
