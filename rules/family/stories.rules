match /stories/{storyId} {
  allow read: if isMember() && (resource.data.authorId == uid() || resource.data.status == 'published');
}

match /storyConsents/{storyId} {
  allow read: if isSelf(resource.data.consenterId);
}
