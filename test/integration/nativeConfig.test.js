import { deepEqual, equal, match } from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { before, test } from 'node:test';
import { execa } from 'execa';
import { LOOPBACK_ONLY } from '../../dev/stack/current.js';
import { inProject } from '../../scripts/paths.js';

// Each table maps a capability to the reason why the app needs it.

const IOS_USAGE_DESCRIPTIONS = {
  NSCameraUsageDescription: 'Photos, Sparks and video calls',
  NSLocalNetworkUsageDescription: 'WebRTC connections between peers on one network',
  NSLocationAlwaysAndWhenInUseUsageDescription: 'The Always sharing mode',
  NSLocationAlwaysUsageDescription: 'The Always sharing mode; expo-location sets both keys',
  NSLocationWhenInUseUsageDescription: 'Timed and while-open shares, and placing a pin',
  NSMicrophoneUsageDescription: 'Calls, voice notes, videos and spoken questions',
  NSPhotoLibraryAddUsageDescription: 'Saving a photo or video',
  NSPhotoLibraryUsageDescription: 'Picking photos and videos',
};

const IOS_BACKGROUND_MODES = {
  audio: 'A call continues in the background',
  location: 'Timed and Always shares update in the background',
};

const ANDROID_PERMISSIONS = {
  ACCESS_BACKGROUND_LOCATION: 'The Always sharing mode',
  ACCESS_COARSE_LOCATION: 'Location sharing',
  ACCESS_FINE_LOCATION: 'Location sharing and place alerts',
  ACCESS_NETWORK_STATE: 'Offline detection and WebRTC',
  BLUETOOTH: 'Headsets in calls, up to Android 11',
  CAMERA: 'Photos, Sparks and video calls',
  FOREGROUND_SERVICE: 'The notification of a running share',
  FOREGROUND_SERVICE_LOCATION: 'Timed shares update in the background',
  INTERNET: 'The backend, media and calls',
  MODIFY_AUDIO_SETTINGS: 'The speaker switch in calls',
  POST_NOTIFICATIONS: 'Alerts',
  READ_EXTERNAL_STORAGE: 'Implied by WRITE_EXTERNAL_STORAGE, up to Android 12',
  RECEIVE_BOOT_COMPLETED: 'An Always share resumes after a restart',
  RECORD_AUDIO: 'Calls, voice notes, videos and spoken questions',
  VIBRATE: 'Ringing and alerts',
  WAKE_LOCK: 'The proximity sensor turns the screen off in calls',
  WRITE_EXTERNAL_STORAGE: 'Saving a photo or video, up to Android 12',
};

let nativeConfig;
before(async () => {
  const runCommand = execa({ cwd: inProject('mobile'), env: LOOPBACK_ONLY, preferLocal: true });
  const { stdout } = await runCommand`expo config --type introspect --json`;
  nativeConfig = JSON.parse(stdout)._internal.modResults;
});

/** Returns the permissions that Gradle merges in from the manifests of installed packages. */
function listLibraryPermissions() {
  return globSync(inProject('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml'))
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

test('iOS declares exactly the listed usage descriptions', () => {
  const keys = Object.keys(nativeConfig.ios.infoPlist).filter((key) => key.includes('UsageDescription'));
  deepEqual(new Set(keys), new Set(Object.keys(IOS_USAGE_DESCRIPTIONS)));
});

test('no iOS usage description is a library default', () => {
  for (const key of Object.keys(IOS_USAGE_DESCRIPTIONS)) match(nativeConfig.ios.infoPlist[key], /Porchlight/);
});

test('iOS declares exactly the listed background modes', () => {
  deepEqual(
    new Set(nativeConfig.ios.infoPlist.UIBackgroundModes),
    new Set(Object.keys(IOS_BACKGROUND_MODES)),
  );
});

test('push notifications are the only iOS entitlement', () => {
  deepEqual(Object.keys(nativeConfig.ios.entitlements), ['aps-environment']);
});

test('iOS refuses unencrypted connections to the internet', () => {
  equal(nativeConfig.ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test('Android requests exactly the listed permissions', () => {
  const entries = nativeConfig.android.manifest.manifest['uses-permission'].map((entry) => entry.$);
  const getName = (entry) => entry['android:name'];
  const declared = new Set([...entries.map(getName), ...listLibraryPermissions()]);
  const blocked = new Set(entries.filter((entry) => entry['tools:node'] === 'remove').map(getName));
  const expected = new Set(Object.keys(ANDROID_PERMISSIONS).map((name) => `android.permission.${name}`));
  deepEqual(declared.difference(blocked), expected);
});
