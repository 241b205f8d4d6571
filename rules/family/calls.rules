// `ringingIds` is a subset of `invitedIds`, but the ringing query can be proved only from the field that it filters.
function canReadCall(call) {
  return uid() in call.ringingIds || uid() in call.invitedIds || isChatMember(call.channelId);
}

function hasCallSeat(callId, memberId) {
  return memberId in get(here('calls/' + callId)).data.participants;
}

// Call size is a paid feature, so only the server writes a call and its seats.
match /calls/{callId} {
  allow read: if isMember() && canReadCall(resource.data);
}

// One document per sender and recipient, which bounds how many a call can hold.
match /calls/{callId}/signals/{signalId} {
  allow read: if isMember() && (resource.data.recipientId == uid() || resource.data.senderId == uid());
  allow create, update: if may('call') && hasExactly(['senderId', 'recipientId', 'payload'])
    && incoming().senderId == uid() && signalId == uid() + '_' + incoming().recipientId
    && hasCallSeat(callId, uid()) && hasCallSeat(callId, incoming().recipientId)
    && isText(incoming().payload, 1, {{calls.SIGNAL_PAYLOAD_MAX}});
}
