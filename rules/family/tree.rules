// Tree records have no owner, so only functions write them.
match /persons/{personId} {
  allow read: if isMember();
}

match /relations/{relationId} {
  allow read: if isMember();
}

match /tree/manifest {
  allow get: if isMember();
}

match /treeChunks/{chunkId} {
  allow get: if isMember();
}

match /treeClaims/{memberId} {
  allow get: if isSelf(memberId);
  allow read: if isAdmin();
}

match /treeEdits/{editId} {
  allow read, write: if false;
}

// The viewport. `x` and `y` are the offset of its centre from the card of the person `anchorId`.
match /members/{memberId}/settings/tree {
  allow get: if isSelf(memberId);
  allow create, update: if isSelf(memberId) && hasExactly(['anchorId', 'x', 'y', 'zoom', 'sideParentId'])
    && isText(incoming().anchorId, 1, 200) && incoming().x is number && incoming().y is number
    && incoming().zoom > 0 && incoming().zoom <= {{tree/limits.ZOOM_MAX}}
    && (incoming().sideParentId == null || isText(incoming().sideParentId, 1, 200));
}
