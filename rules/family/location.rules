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
  return isText(place.name, 1, {{places.PLACE_NAME_MAX}}) && areCoordinates(place.lat, place.lng)
    && place.radiusM is int
    && isNumberInRange(place.radiusM, {{places.PLACE_RADIUS_MIN_M}}, {{places.PLACE_RADIUS_MAX_M}});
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
    && isNumberInRange(incoming().accuracyM, 0, {{location.POSITION_ACCURACY_MAX_M}})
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
