/** A browser has no APNs or FCM token, so it receives alerts in the inbox only. */
export default {
  getPermission: async () => 'unsupported',
  setForegroundFilter: () => {},
  addListeners: () => () => {},
  dismissWhere: async () => {},
};
