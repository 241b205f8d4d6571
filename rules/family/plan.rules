// Evaluation fails, and so denies the request, unless `dateKey` is an existing date in 'YYYY-MM-DD' format.
function getUtcMidnight(dateKey) {
  return timestamp.date(int(dateKey[0:4]), int(dateKey[5:7]), int(dateKey[8:10]));
}

function isDateKey(value) {
  return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}') && getUtcMidnight(value).day() == int(value[8:10]);
}

function isMemberIdList(ids) {
  return ids.size() <= {{family.MEMBERS_MAX}} && ids.toSet().size() == ids.size()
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
  return isText(event.title, 1, {{plan/limits.TITLE_MAX}}) && isText(event.place, 0, {{plan/limits.PLACE_MAX}})
    && isText(event.notes, 0, {{plan/limits.NOTES_MAX}}) && hasValidSchedule(event)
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
    && incoming().answer in {{plan/events.RSVP_ANSWERS}};
}

function canAssignTo(memberId) {
  return isMemberIdList([memberId]) && get(here('members/' + memberId)).data.status == 'active'
    && !isBlockedWith(memberId);
}

function canLinkEvent(eventId) {
  return eventId == null || uid() in getEvent(eventId).inviteeIds;
}

function isValidTask(task) {
  return isText(task.title, 1, {{plan/limits.TITLE_MAX}}) && (task.dueAt == null || isDateKey(task.dueAt))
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
