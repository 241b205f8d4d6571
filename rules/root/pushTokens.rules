match /pushTokens/{tokenId} {
  allow read, write: if false;
}
