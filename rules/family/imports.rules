// Only functions write imports and exports.
match /imports/{importId} {
  allow read: if isAdmin();
}

match /treeExports/{exportId} {
  allow read, write: if false;
}

// Holds the invitees' phone numbers and email addresses.
match /members/{memberId}/groupImports/{importId} {
  allow read: if isSelf(memberId);
}
