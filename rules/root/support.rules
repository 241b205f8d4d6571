function isAgent() {
  let account = get(/databases/$(database)/documents/accounts/$(uid())).data;
  return exists(/databases/$(database)/documents/agents/$(uid()))
    && account.status == 'active' && request.auth.token.auth_time >= account.validSince;
}

match /agents/{agentId} {
  allow get: if request.auth != null && agentId == uid();
}

// Collection group queries let the support desk list these across families.
match /{parentPath=**}/helpTickets/{ticketId} {
  allow read: if request.auth != null && isAgent();
}

match /{parentPath=**}/reports/{reportId} {
  allow read: if request.auth != null && resource.data.recipient == 'support' && isAgent();
}
