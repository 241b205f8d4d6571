match /members/{memberId}/alerts/{alertId} {
  allow read: if isSelf(memberId);
}
