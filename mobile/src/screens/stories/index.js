export default {
  routes: [
    { name: 'Stories', path: 'stories', screen: () => require('./Stories').default },
    { name: 'NewStory', path: 'person/:personId/story', screen: () => require('./NewStory').default },
    { name: 'Story', path: 'story/:storyId', screen: () => require('./Story').default },
    { name: 'StoryConsent', path: 'story/:storyId/consent', screen: () => require('./StoryConsent').default },
  ],
};
