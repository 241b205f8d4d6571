function isAlbumTitle(title) {
  return isText(title, 1, {{albums.ALBUM_TITLE_MAX}});
}

function hasValidAlbumCover(albumId) {
  return incoming().coverId == resource.data.coverId
    || get(here('media/' + incoming().coverId)).data.albumId == albumId;
}

// As with a post, the receipt of an album prevents reusing its id while its items are still being returned.
match /albums/{albumId} {
  allow read: if isMember() && canSee(resource.data);
  allow create: if may('post') && isOwnId(albumId) && !isSpent(albumId)
    && hasExactly(['authorId', 'title', 'audience', 'audienceKey', 'coverId', 'createdAt'])
    && hasOwnAudience(incoming()) && isAlbumTitle(incoming().title)
    && incoming().coverId == null && incoming().createdAt == request.time;
  allow update: if may('post') && resource.data.authorId == uid() && changesOnly(['title', 'coverId'])
    && isAlbumTitle(incoming().title) && hasValidAlbumCover(albumId);
  allow delete: if isSelf(resource.data.authorId) && isSpent(albumId);
}
