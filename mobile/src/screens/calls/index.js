import CallCompanion from './CallCompanion';
import OngoingCallBanner from './OngoingCallBanner';

export default {
  routes: [{ name: 'Call', path: 'call/:callId?', rises: true, screen: () => require('./CallPage').default }],
  Banner: OngoingCallBanner,
  Companion: CallCompanion,
};
