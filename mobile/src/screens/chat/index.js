import { useUnreadMessageCount } from '../../hooks/useChatList';
import RevokedChannelPurger from './RevokedChannelPurger';

export default {
  tab: {
    name: 'Chat',
    path: 'chat',
    icon: 'chatbubbles',
    screen: () => require('./ChatList').default,
    useBadge: useUnreadMessageCount,
  },
  routes: [
    { name: 'NewChat', path: 'new-chat', screen: () => require('./NewChat').default },
    { name: 'NewGroup', path: 'new-group', screen: () => require('./NewGroup').default },
    { name: 'Thread', path: 'chat/:channelId', screen: () => require('./Thread').default },
    { name: 'ChatDetails', path: 'chat/:channelId/details', screen: () => require('./ChatDetails').default },
  ],
  Companion: RevokedChannelPurger,
};
