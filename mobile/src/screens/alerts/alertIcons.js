export default {
  chat: { icon: 'chatbubbles', color: 'link' },
  call: { icon: 'call', color: 'positive' },
  place: { icon: 'location', color: 'aqua' },
  request: { icon: 'hand-left', color: 'amber' },
  plan: { icon: 'calendar', color: 'violet' },
  wall: { icon: 'heart', color: 'pink' },
  help: { icon: 'help-buoy', color: 'notice' },
  digest: { icon: 'newspaper', color: 'amber' },
};
