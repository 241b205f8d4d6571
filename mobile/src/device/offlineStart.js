/** A phone has the app installed, so there is nothing to keep; the browser's twin does the work. */
export function keepForOffline() {}
