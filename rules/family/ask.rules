match /answers/{answerId} {
  allow read: if isSelf(resource.data.memberId);
}

match /members/{memberId}/settings/ask {
  allow get: if isSelf(memberId);
}
