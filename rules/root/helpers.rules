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
