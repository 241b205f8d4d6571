import { Linking, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { logFailure } from '../../utils/log';

/** Loads the map page at `url`. `ref` exposes `postMessage(text)`. */
export default function MapFrame({ ref, url, title, onMessage, onError }) {
  const handleFailure = ({ nativeEvent }) =>
    onError(new Error(`The map WebView failed: ${nativeEvent.description ?? 'its process was terminated'}.`));

  // Attribution links open in the browser, so that no other page can receive the pins.
  function shouldStartLoad(request) {
    if (request.isTopFrame === false || new URL(request.url).origin === new URL(url).origin) return true;
    if (request.url.startsWith('https://'))
      Linking.openURL(request.url).catch(logFailure('Opening a map link'));
    return false;
  }

  return (
    <WebView
      ref={ref}
      source={{ uri: url }}
      accessibilityLabel={title}
      style={styles.webView}
      bounces={false}
      nestedScrollEnabled
      onShouldStartLoadWithRequest={shouldStartLoad}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={handleFailure}
      onHttpError={handleFailure}
      onRenderProcessGone={handleFailure}
      onContentProcessDidTerminate={handleFailure}
    />
  );
}

const styles = StyleSheet.create({
  webView: { flex: 1, backgroundColor: 'transparent' },
});
