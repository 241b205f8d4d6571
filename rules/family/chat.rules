function getChatChannel(channelId) {
  return get(here('channels/' + channelId)).data;
}

// Also compares `householdId`, because the Member document is the authority on a member's household.
function isChatMember(channelId) {
  let channel = getChatChannel(channelId);
  return isMember() && uid() in channel.memberIds
    && channel.get('householdId', null) in [null, me().get('householdId', null)];
}

function isBlockedDirectChat(channel) {
  return channel.get('type', null) == 'direct' && isBlockedWith(channel.memberIds.removeAll([uid()])[0]);
}

function canWriteToChat(channelId) {
  return may('chat') && isChatMember(channelId) && !isBlockedDirectChat(getChatChannel(channelId));
}

// A member who was added to a group reads only the messages sent since then.
function isInChatHistory(channelId, message) {
  let historyStartAt = getChatChannel(channelId).get(['historyStartAt', uid()], null);
  return historyStartAt == null || message.sentAt >= historyStartAt;
}

function hasValidMessageText(message) {
  let hasAttachment = message.get('mediaId', null) != null || 'locationShareId' in message;
  return isText(message.text, hasAttachment ? 0 : 1, {{chat.MESSAGE_TEXT_MAX}});
}

function isValidMessageMedia(media) {
  return media.keys().hasOnly(['name', 'bytes', 'durationMs', 'waveform'])
    && isText(media.get('name', ''), 0, {{chat.FILE_NAME_MAX}})
    && media.bytes is int && media.get('durationMs', 0) is number
    && isText(media.get('waveform', ''), 0, {{chat.WAVEFORM_BAR_COUNT}});
}

function hasValidMessageMedia(message) {
  return message.keys().hasAny(['mediaId', 'media'])
    ? isOwnMedia(message.mediaId, 'image|video|audio|file') && isValidMessageMedia(message.media)
    : true;
}

function isChatReference(id) {
  return id.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}');
}

match /channels/{channelId} {
  allow read: if isMember() && uid() in resource.data.memberIds;
}

match /channels/{channelId}/messages/{messageId} {
  allow read: if isChatMember(channelId) && isInChatHistory(channelId, resource.data);
  allow create: if canWriteToChat(channelId) && isOwnId(messageId)
    && incoming().keys().hasOnly(['channelId', 'senderId', 'text', 'sentAt', 'mediaId', 'media', 'locationShareId', 'replyToId'])
    && incoming().channelId == channelId && incoming().senderId == uid() && incoming().sentAt == request.time
    && hasValidMessageText(incoming()) && hasValidMessageMedia(incoming())
    && isChatReference(incoming().get('replyToId', 'none'))
    && isChatReference(incoming().get('locationShareId', 'none'));
  // Edit. The server's messages have ids that no member owns.
  allow update: if canWriteToChat(channelId) && isOwnId(messageId) && !('deletedAt' in resource.data)
    && changesOnly(['text', 'editedAt']) && hasValidMessageText(incoming()) && incoming().editedAt == request.time;
  // Delete. The document stays as a tombstone, so that replies keep their target and the id cannot be reused.
  allow update: if isMember() && isOwnId(messageId) && changesOnly(['text', 'mediaId', 'media', 'deletedAt'])
    && incoming().text == '' && incoming().mediaId == null && incoming().media == null
    && incoming().deletedAt == request.time;
}

match /channels/{channelId}/messages/{messageId}/reactions/{memberId} {
  allow create, update: if memberId == uid() && canWriteToChat(channelId)
    && !('deletedAt' in get(here('channels/' + channelId + '/messages/' + messageId)).data)
    && hasExactly(['memberId', 'emoji']) && incoming().memberId == uid()
    && incoming().emoji in {{wall.REACTION_EMOJI}};
  allow delete: if isSelf(memberId);
}

match /readMarks/{readMarkId} {
  allow read: if isSelf(resource.data.memberId);
  allow read: if isChatMember(resource.data.channelId);
  allow create, update: if isChatMember(incoming().channelId) && readMarkId == uid() + '_' + incoming().channelId
    && hasExactly(['channelId', 'memberId', 'readAt']) && incoming().memberId == uid()
    && incoming().readAt is timestamp && (resource == null || incoming().readAt >= resource.data.readAt);
}

match /members/{memberId}/settings/chat {
  allow get: if isSelf(memberId);
  allow create, update: if isSelf(memberId) && hasExactly(['mutedUntil']) && incoming().mutedUntil is map;
}
