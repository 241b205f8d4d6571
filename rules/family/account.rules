match /dataExports/{memberId} {
  allow get: if isSelf(memberId);
}
