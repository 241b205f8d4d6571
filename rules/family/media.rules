match /media/{mediaId} {
  allow read, write: if false;
}

match /usage/{usageId} {
  allow get: if isMember();
}
