import NetInfo from '@react-native-community/netinfo';

// By default NetInfo probes a Google address. The system's own word on the connection is enough.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchOnline = (onChange) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
