import { createContext, use } from 'react';

// Two contexts, because the channel changes with every message and most rows need only the stable actions.
export const ThreadChannelContext = createContext(null);
export const ThreadActionsContext = createContext(null);

export const useThreadChannel = () => use(ThreadChannelContext);

/** Returns `{openMenu, openViewer, scrollToMessage, startReply}`. Each takes a message id. */
export const useThreadActions = () => use(ThreadActionsContext);
