// Mocks of the native location modules. They record the watchers and task registrations that are active.

jest.mock('expo-location', () => {
  const mockState = { watchers: new Set(), taskOptions: null };
  return {
    mockState,
    Accuracy: { Low: 2, Balanced: 3, High: 4 },
    hasServicesEnabledAsync: jest.fn(async () => true),
    getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
    getBackgroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
    requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
    requestBackgroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
    getCurrentPositionAsync: jest.fn(),
    watchPositionAsync: jest.fn(async (_, callback) => {
      mockState.watchers.add(callback);
      return { remove: () => mockState.watchers.delete(callback) };
    }),
    hasStartedLocationUpdatesAsync: async () => mockState.taskOptions !== null,
    startLocationUpdatesAsync: jest.fn(async (_, options) => {
      mockState.taskOptions = options;
    }),
    stopLocationUpdatesAsync: jest.fn(async () => {
      mockState.taskOptions = null;
    }),
  };
});

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

jest.mock('react-native-webview', () => {
  const React = require('react');
  const { View } = require('react-native');
  const mockPostMessage = jest.fn();
  function WebView({ ref, ...props }) {
    React.useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
    return React.createElement(View, props);
  }
  return { WebView, mockPostMessage };
});
