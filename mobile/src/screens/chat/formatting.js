/** Returns the name of the theme colour for text and icons inside a bubble. */
export const getBubbleTextColor = (isOwn) => (isOwn ? 'onFill' : 'onReceived');
