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
