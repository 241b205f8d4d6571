// Only the server writes media records. Those with an `albumId` are the items of that album.
match /media/{mediaId} {
  allow list: if isMember() && canSee(get(here('albums/' + resource.data.albumId)).data);
}

match /usage/{usageId} {
  allow get: if isMember();
}
