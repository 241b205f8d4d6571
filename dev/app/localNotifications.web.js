const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'undetermined' };

const listeners = new Set();
const presented = new Set();
let shouldPresentInForeground = () => true;

/** The interface of mobile/src/device/notifications.js over the browser's Notification API. */
export default {
  async getPermission({ prompt }) {
    if (!('Notification' in window)) return 'unsupported';
    return PERMISSIONS[prompt ? await Notification.requestPermission() : Notification.permission];
  },

  setForegroundFilter(shouldPresent) {
    shouldPresentInForeground = shouldPresent;
  },

  addListeners(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  async dismissWhere(predicate) {
    [...presented].filter(({ data }) => predicate(data)).forEach((notification) => notification.close());
  },

  presentNotification({ title, body, link, collapseKey }) {
    const data = { title, body, link };
    listeners.forEach(({ onArrive }) => onArrive(data));
    if (!document.hidden && !shouldPresentInForeground(data)) return;

    const notification = new Notification(title, { body, data, tag: collapseKey });
    presented.add(notification);
    notification.onclose = () => presented.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      listeners.forEach(({ onOpen }) => onOpen(data));
    };
  },
};
