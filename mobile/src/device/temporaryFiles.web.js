/** Does nothing, because a browser leaves no copy of a picked or downloaded file in the app's storage. */
export function deleteTemporaryFiles() {}
