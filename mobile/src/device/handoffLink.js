/** Hand-off links open only in a browser; see handoffLink.web.js. */
export const handoffLink = null;
