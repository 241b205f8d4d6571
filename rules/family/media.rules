// Only the server writes media records. Those with an `albumId` are the items of that album.
match /media/{mediaId} {
  allow list: if isMember() && canSee(get(here('albums/' + resource.data.albumId)).data);
  // An owner keeps access to their items in the albums of a household that they have left.
  allow list: if isSelf(resource.data.ownerId);
}

match /usage/{usageId} {
  allow get: if isMember();
}
