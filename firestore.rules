// Made from rules/ by `npm run generate`.
rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    match /accounts/{accountId} {
      allow get: if request.auth != null && accountId == uid();
    }

    match /codes/{codeId} {
      allow read, write: if false;
    }

    match /rates/{rateId} {
      allow read, write: if false;
    }

    function uid() {
      return request.auth.uid;
    }

    function incoming() {
      return request.resource.data;
    }

    function hasExactly(fields) {
      return incoming().keys().hasAll(fields) && incoming().keys().hasOnly(fields);
    }

    function changesOnly(fields) {
      return incoming().diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, min, max) {
      return value is string && value.size() >= min && value.size() <= max;
    }

    function ownIdPattern() {
      return uid() + '_[A-Za-z0-9-]{1,64}';
    }

    function isOwnId(id) {
      return id is string && id.matches(ownIdPattern());
    }

    // `types` is a choice of media types, such as 'image|video'.
    function isOwnMedia(id, types) {
      return id is string && id.matches(ownIdPattern() + '[.](' + types + ')');
    }

    function areOwnMedia(ids, types) {
      return ids is list && (ids.size() == 0 || (ids.join(' ').split(' ') == ids
        && (ids.join(' ') + ' ').matches('(' + ownIdPattern() + '[.](' + types + ') )+')));
    }

    match /purchases/{purchaseId} {
      allow read, write: if false;
    }

    match /pushTokens/{tokenId} {
      allow read, write: if false;
    }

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

    match /families/{familyId} {
      function here(rest) {
        return path('/databases/' + database + '/documents/families/' + familyId + '/' + rest);
      }

      function me() {
        return get(here('members/' + uid())).data;
      }

      // A token can be an hour stale, so membership is read afresh.
      function isMember() {
        return request.auth != null && me().status == 'active' && request.auth.token.auth_time >= me().validSince;
      }

      function isSelf(memberId) {
        return isMember() && memberId == uid();
      }

      function isAdmin() {
        return isMember() && me().role == 'admin';
      }

      function may(permission) {
        return isMember() && me().permissions[permission] == true;
      }

      function householdKey() {
        return me().get('householdId', null) == null ? 'none' : 'household:' + me().householdId;
      }

      function canSee(item) {
        return item.authorId == uid() || item.audienceKey in ['family', householdKey(), 'member:' + uid()];
      }

      function hasOwnAudience(item) {
        return item.authorId == uid() && item.audienceKey != 'none' && item.audienceKey == {
          'everyone': 'family', 'extended': 'family', 'household': householdKey(), 'self': 'member:' + uid()
        }[item.audience];
      }

      match /dataExports/{memberId} {
        allow get: if isSelf(memberId);
      }

      function isAlbumTitle(title) {
        return isText(title, 1, 100);
      }

      function hasValidAlbumCover(albumId) {
        return incoming().coverId == resource.data.coverId
          || get(here('media/' + incoming().coverId)).data.albumId == albumId;
      }

      // As with a post, the receipt of an album prevents reusing its id while its items are still being returned.
      match /albums/{albumId} {
        allow read: if isMember() && canSee(resource.data);
        allow create: if may('post') && isOwnId(albumId) && !isSpent(albumId)
          && hasExactly(['authorId', 'title', 'audience', 'audienceKey', 'coverId', 'createdAt'])
          && hasOwnAudience(incoming()) && isAlbumTitle(incoming().title)
          && incoming().coverId == null && incoming().createdAt == request.time;
        allow update: if may('post') && resource.data.authorId == uid() && changesOnly(['title', 'coverId'])
          && isAlbumTitle(incoming().title) && hasValidAlbumCover(albumId);
        allow delete: if isSelf(resource.data.authorId) && isSpent(albumId);
      }

      match /members/{memberId}/alerts/{alertId} {
        allow read: if isSelf(memberId);
      }

      match /alertEvents/{eventId} {
        allow read, write: if false;
      }

      // Every field is optional, so that each setting can be merged on its own.
      function isDeliveryMode(kind) {
        return incoming().get(kind, 'off') in ["instant","digest","off"];
      }

      function isMinuteOfDay(value) {
        return value is int && value >= 0 && value < 1440;
      }

      match /members/{memberId}/settings/notifications {
        allow get: if isSelf(memberId);
        allow create, update: if isSelf(memberId) && incoming().keys().hasOnly(["chat","call","place","request","plan","wall","help","digest","quietHoursEnabled","quietStartMinute","quietEndMinute"])
          && isDeliveryMode('chat') && isDeliveryMode('call') && isDeliveryMode('place') && isDeliveryMode('request')
          && isDeliveryMode('plan') && isDeliveryMode('wall') && isDeliveryMode('help')
          && incoming().get('digest', 'off') in ["instant","off"]
          && incoming().get('quietHoursEnabled', false) is bool
          && isMinuteOfDay(incoming().get('quietStartMinute', 0)) && isMinuteOfDay(incoming().get('quietEndMinute', 0));
      }

      match /members/{memberId}/settings/timeZone {
        allow get: if isSelf(memberId);
        allow create, update: if isSelf(memberId) && hasExactly(['timeZone']) && isText(incoming().timeZone, 1, 64);
      }

      match /answers/{answerId} {
        allow read: if isSelf(resource.data.memberId);
      }

      match /members/{memberId}/settings/ask {
        allow get: if isSelf(memberId);
      }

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
          && isText(incoming().payload, 1, 100000);
      }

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
        return isText(message.text, hasAttachment ? 0 : 1, 10000);
      }

      function isValidMessageMedia(media) {
        return media.keys().hasOnly(['name', 'bytes', 'durationMs', 'waveform'])
          && isText(media.get('name', ''), 0, 255)
          && media.bytes is int && media.get('durationMs', 0) is number
          && isText(media.get('waveform', ''), 0, 32);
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
          && incoming().emoji in ["❤️","😂","😮","😢","🙏","👍"];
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

      match /digests/{digestId} {
        allow read: if isSelf(resource.data.memberId);
      }

      match /digestSchedules/{memberId} {
        allow read, write: if false;
      }

      match /postResponses/{responseId} {
        allow read, write: if false;
      }

      match /revocations/{revocationId} {
        allow read, write: if false;
      }

      match /members/{memberId}/settings/digest {
        allow get: if isSelf(memberId);
        allow create, update: if isSelf(memberId) && incoming().keys().hasOnly(["digestFrequency","aiDigestConsent","emailEnabled"])
          && incoming().get('digestFrequency', 'daily') in ["daily","weekly"]
          && incoming().get('aiDigestConsent', false) is bool && incoming().get('emailEnabled', false) is bool;
      }

      match /helpTickets/{ticketId} {
        // The owner may listen to a ticket that is still in the outbox and does not exist yet.
        allow get: if isMember() && isOwnId(ticketId);
        allow list: if isSelf(resource.data.memberId);
      }

      match /reports/{reportId} {
        allow read: if isAdmin() && uid() in resource.data.reviewerIds;
      }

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

      function getLocationShare(shareId) {
        return get(here('locationShares/' + shareId)).data;
      }

      // Compares with the server clock, so access ends at `endsAt` even if no job has updated `status`.
      function isShareLive(share) {
        return share.status == 'active' && request.time < share.endsAt;
      }

      function isShareViewer(share) {
        return may('viewLocation') && uid() in share.viewerIds;
      }

      function canReadShare(share) {
        return isSelf(share.sharerId) || (isShareViewer(share) && !isBlockedWith(share.sharerId));
      }

      function isNumberInRange(value, min, max) {
        return value >= min && value <= max;
      }

      function areCoordinates(lat, lng) {
        return isNumberInRange(lat, -90, 90) && isNumberInRange(lng, -180, 180);
      }

      function hasValidPlaceFields(place) {
        return isText(place.name, 1, 60) && areCoordinates(place.lat, place.lng)
          && place.radiusM is int
          && isNumberInRange(place.radiusM, 50, 1000);
      }

      // A share grants access, so the server creates it and sets `endsAt` and `viewerIds`. The sharer ends it directly.
      match /locationShares/{shareId} {
        allow get: if canReadShare(resource.data);
        // A query cannot check a block per document, so the server also removes blocked members from `viewerIds`.
        allow list: if isSelf(resource.data.sharerId) || isShareViewer(resource.data);
        allow update: if isSelf(resource.data.sharerId) && changesOnly(['status']) && incoming().status == 'ended';
      }

      match /locationPositions/{shareId} {
        allow get: if canReadShare(getLocationShare(shareId)) && isShareLive(getLocationShare(shareId));
        allow create, update: if isSelf(getLocationShare(shareId).sharerId) && isShareLive(getLocationShare(shareId))
          && hasExactly(['sharerId', 'lastLat', 'lastLng', 'lastAt', 'accuracyM', 'receivedAt'])
          && incoming().sharerId == uid() && areCoordinates(incoming().lastLat, incoming().lastLng)
          && isNumberInRange(incoming().accuracyM, 0, 1000000)
          && incoming().lastAt is timestamp && incoming().receivedAt == request.time;
        allow delete: if isSelf(getLocationShare(shareId).sharerId);
      }

      match /savedPlaces/{placeId} {
        allow read, delete: if isSelf(resource.data.ownerId);
        allow create: if may('viewLocation') && isOwnId(placeId)
          && hasExactly(['ownerId', 'watchedMemberId', 'name', 'lat', 'lng', 'radiusM'])
          && incoming().ownerId == uid() && hasValidPlaceFields(incoming())
          && incoming().watchedMemberId != uid()
          && get(here('members/' + incoming().watchedMemberId)).data.status == 'active'
          && !isBlockedWith(incoming().watchedMemberId);
        allow update: if may('viewLocation') && resource.data.ownerId == uid()
          && changesOnly(['name', 'lat', 'lng', 'radiusM']) && hasValidPlaceFields(incoming());
      }

      // Tells a member who has place alerts on them, without exposing the places.
      match /members/{memberId}/placeWatchers/{ownerId} {
        allow read: if isSelf(memberId);
      }

      // Only the server writes media records. Those with an `albumId` are the items of that album.
      match /media/{mediaId} {
        allow list: if isMember() && canSee(get(here('albums/' + resource.data.albumId)).data);
        // An owner keeps access to their items in the albums of a household that they have left.
        allow list: if isSelf(resource.data.ownerId);
      }

      match /usage/{usageId} {
        allow get: if isMember();
      }

      allow get: if isMember();

      match /members/{memberId} {
        // People always read their own record, which is how their app learns of a removal.
        allow get: if request.auth != null && memberId == uid();
        allow read: if isMember();
        allow update: if isSelf(memberId) && changesOnly(['displayName', 'photoId'])
          && isText(incoming().displayName, 1, 60)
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

      // Evaluation fails, and so denies the request, unless `dateKey` is an existing date in 'YYYY-MM-DD' format.
      function getUtcMidnight(dateKey) {
        return timestamp.date(int(dateKey[0:4]), int(dateKey[5:7]), int(dateKey[8:10]));
      }

      function isDateKey(value) {
        return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}') && getUtcMidnight(value).day() == int(value[8:10]);
      }

      function isMemberIdList(ids) {
        return ids.size() <= 500 && ids.toSet().size() == ids.size()
          && ids.join(' ').split(' ') == ids && (ids.join(' ') + ' ').matches('([A-Za-z0-9-]{1,128} )+');
      }

      function hasValidSchedule(event) {
        return event.allDay
          ? isDateKey(event.startDate) && isDateKey(event.endDate) && event.startDate <= event.endDate
            && event.startsAt == getUtcMidnight(event.startDate)
            && event.endsAt == getUtcMidnight(event.endDate) + duration.value(1, 'd')
          : event.startDate == null && event.endDate == null && event.startsAt.toMillis() <= event.endsAt.toMillis();
      }

      function isValidEvent(event) {
        return isText(event.title, 1, 200) && isText(event.place, 0, 300)
          && isText(event.notes, 0, 5000) && hasValidSchedule(event)
          && isMemberIdList(event.inviteeIds) && uid() in event.inviteeIds
          && event.status == 'scheduled' && event.archived == false && event.updatedAt == request.time;
      }

      function getEvent(eventId) {
        return get(here('events/' + eventId)).data;
      }

      match /events/{eventId} {
        allow read: if isMember() && uid() in resource.data.inviteeIds;
        allow create: if may('createEvent') && isOwnId(eventId)
          && hasExactly(['creatorId', 'title', 'place', 'notes', 'allDay', 'startsAt', 'endsAt', 'startDate', 'endDate',
            'inviteeIds', 'status', 'archived', 'createdAt', 'updatedAt'])
          && incoming().creatorId == uid() && incoming().createdAt == request.time && isValidEvent(incoming());
        allow update: if may('createEvent') && resource.data.creatorId == uid()
          && changesOnly(['title', 'place', 'notes', 'allDay', 'startsAt', 'endsAt', 'startDate', 'endDate',
            'inviteeIds', 'archived', 'updatedAt'])
          && isValidEvent(incoming());
        // Cancellation does not require the createEvent permission.
        allow update: if isSelf(resource.data.creatorId) && changesOnly(['status', 'updatedAt'])
          && incoming().status == 'cancelled' && incoming().updatedAt == request.time;
        allow delete: if isSelf(resource.data.creatorId);
      }

      // Clients read answers from the event's server-written `rsvps` map.
      match /events/{eventId}/rsvps/{memberId} {
        allow create, update: if isSelf(memberId) && uid() in getEvent(eventId).inviteeIds
          && getEvent(eventId).status == 'scheduled' && hasExactly(['eventId', 'memberId', 'answer'])
          && incoming().eventId == eventId && incoming().memberId == uid()
          && incoming().answer in ["yes","maybe","no"];
      }

      function canAssignTo(memberId) {
        return isMemberIdList([memberId]) && get(here('members/' + memberId)).data.status == 'active'
          && !isBlockedWith(memberId);
      }

      function canLinkEvent(eventId) {
        return eventId == null || uid() in getEvent(eventId).inviteeIds;
      }

      function isValidTask(task) {
        return isText(task.title, 1, 200) && (task.dueAt == null || isDateKey(task.dueAt))
          && canAssignTo(task.assigneeId) && task.updatedAt == request.time;
      }

      // `status` changes only through the task.setStatus action.
      match /tasks/{taskId} {
        allow read: if isMember() && (resource.data.assigneeId == uid() || resource.data.creatorId == uid());
        allow create: if may('createEvent') && isOwnId(taskId)
          && hasExactly(['creatorId', 'title', 'assigneeId', 'dueAt', 'eventId', 'status', 'archived', 'createdAt',
            'updatedAt'])
          && incoming().creatorId == uid() && incoming().status == 'open' && incoming().archived == false
          && incoming().createdAt == request.time && isValidTask(incoming()) && canLinkEvent(incoming().eventId);
        allow update: if may('createEvent') && resource.data.creatorId == uid()
          && changesOnly(['title', 'assigneeId', 'dueAt', 'eventId', 'updatedAt']) && isValidTask(incoming())
          && (incoming().eventId == resource.data.eventId || canLinkEvent(incoming().eventId));
        allow delete: if isSelf(resource.data.creatorId);
      }

      match /stories/{storyId} {
        allow read: if isMember() && (resource.data.authorId == uid() || resource.data.status == 'published');
      }

      match /storyConsents/{storyId} {
        allow read: if isSelf(resource.data.consenterId);
      }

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
          && incoming().zoom > 0 && incoming().zoom <= 2.5
          && (incoming().sideParentId == null || isText(incoming().sideParentId, 1, 200));
      }

      function isPostText(post) {
        return isText(post.text, post.mediaIds.size() > 0 ? 0 : 1, 5000);
      }

      function hasPostMedia(post) {
        return post.kind == 'post'
          ? areOwnMedia(post.mediaIds, 'image|video') && post.mediaIds.size() <= 20
          : post.kind == 'spark' && areOwnMedia(post.mediaIds, 'video') && post.mediaIds.size() == 1;
      }

      function seesPost(postId) {
        return isMember() && canSee(get(here('posts/' + postId)).data);
      }

      // A comment that was queued for a household must not arrive after the post has been widened.
      function hasRequiredAudience(post) {
        return incoming().get('requiredAudienceKey', post.audienceKey) == post.audienceKey;
      }

      // A post's receipt outlives it, so its id cannot return with a wider audience over the old comments.
      function isSpent(postId) {
        return exists(here('members/' + uid() + '/receipts/' + postId));
      }

      match /posts/{postId} {
        allow read: if isMember() && canSee(resource.data);
        allow create: if may('post') && isOwnId(postId) && !isSpent(postId)
          && hasExactly(['authorId', 'kind', 'text', 'mediaIds', 'audience', 'audienceKey', 'createdAt'])
          && hasOwnAudience(incoming()) && hasPostMedia(incoming()) && isPostText(incoming())
          && incoming().createdAt == request.time;
        allow update: if may('post') && resource.data.authorId == uid() && changesOnly(['text', 'editedAt', 'editedBy'])
          && isPostText(incoming()) && incoming().editedAt == request.time && incoming().editedBy == uid();
        allow delete: if isSelf(resource.data.authorId) && isSpent(postId);
      }

      match /posts/{postId}/comments/{commentId} {
        allow read: if seesPost(postId);
        allow create: if may('comment') && seesPost(postId) && isOwnId(commentId)
          && incoming().keys().hasOnly(['postId', 'authorId', 'text', 'createdAt', 'requiredAudienceKey'])
          && hasRequiredAudience(get(here('posts/' + postId)).data)
          && incoming().postId == postId && incoming().authorId == uid() && incoming().createdAt == request.time
          && isText(incoming().text, 1, 2000);
        allow update: if may('comment') && seesPost(postId) && resource.data.authorId == uid()
          && changesOnly(['text', 'editedAt']) && incoming().editedAt == request.time
          && isText(incoming().text, 1, 2000);
        allow delete: if isSelf(resource.data.authorId);
      }

      match /posts/{postId}/reactions/{memberId} {
        allow read: if seesPost(postId);
        allow create, update: if isSelf(memberId) && seesPost(postId) && hasExactly(['postId', 'memberId', 'emoji'])
          && incoming().postId == postId && incoming().memberId == uid() && incoming().emoji in ["❤️","😂","😮","😢","🙏","👍"];
        allow delete: if isSelf(memberId);
      }
    }
  }
}
