match /helpTickets/{ticketId} {
  // The owner may listen to a ticket that is still in the outbox and does not exist yet.
  allow get: if isMember() && isOwnId(ticketId);
  allow list: if isSelf(resource.data.memberId);
}

match /reports/{reportId} {
  allow read: if isAdmin() && uid() in resource.data.reviewerIds;
}
