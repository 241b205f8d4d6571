// True if the caller has blocked `otherMemberId`, or the reverse.
function isBlockedWith(otherMemberId) {
  return exists(here('members/' + uid() + '/blocks/' + otherMemberId))
    || exists(here('members/' + otherMemberId + '/blocks/' + uid()));
}

match /members/{memberId}/blocks/{blockedId} {
  allow read, delete: if isSelf(memberId);
  allow create, update: if isSelf(memberId) && blockedId != uid() && hasExactly(['blockedId', 'createdAt'])
    && incoming().blockedId == blockedId && incoming().createdAt == request.time;
}
