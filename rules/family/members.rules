allow get: if isMember();

match /members/{memberId} {
  // People always read their own record, which is how their app learns of a removal.
  allow get: if request.auth != null && memberId == uid();
  allow read: if isMember();
  allow update: if isSelf(memberId) && changesOnly(['displayName', 'photoId'])
    && isText(incoming().displayName, 1, {{family.NAME_MAX}})
    && (incoming().photoId == null || isOwnMedia(incoming().photoId, 'image'));
}

// Written with each queued write. It can never change, so a replay of the write fails as a whole.
match /members/{memberId}/receipts/{receiptId} {
  allow get: if isSelf(memberId);
  allow create: if isSelf(memberId) && isOwnId(receiptId) && hasExactly(['at']) && incoming().at == request.time;
}

match /households/{householdId} {
  allow read: if isMember();
}

match /invites/{inviteId} {
  allow read: if isAdmin();
}

match /householdRequests/{memberId} {
  allow read: if isMember();
}

match /adminLog/{entryId} {
  allow read: if isMember();
}

match /members/{memberId}/settings/firstSteps {
  allow get: if isSelf(memberId);
  allow create, update: if isSelf(memberId) && hasExactly(['isDismissed']) && incoming().isDismissed is bool;
}
