import ICAL from 'ical.js';
import { addDaysToKey } from '../dateKeys.js';
import { SECOND } from '../time.js';
import { isCancelled } from './events.js';

const FILE_NAME_MAX = 50;

/** ical.js escapes line feeds only, so this normalizes line breaks and removes other control characters. */
const sanitizeText = (text) => text.replace(/\r\n?/g, '\n').replace(/[^\P{Cc}\n\t]/gu, '');

const createUtcTime = (timeMs) => ICAL.Time.fromJSDate(new Date(timeMs), true);

function buildFileName(title) {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['event'];
  return `${[...words.join('-')].slice(0, FILE_NAME_MAX).join('')}.ics`;
}

function getTimeProperties(event) {
  if (event.allDay) {
    // DTEND is exclusive (RFC 5545, section 3.6.1).
    const exclusiveEndDate = addDaysToKey(event.endDate, 1);
    return {
      dtstart: ICAL.Time.fromDateString(event.startDate),
      dtend: ICAL.Time.fromDateString(exclusiveEndDate),
    };
  }
  // DTEND must be later than DTSTART, so a zero-length event omits it.
  const dtend = event.endsAt > event.startsAt ? createUtcTime(event.endsAt) : null;
  return { dtstart: createUtcTime(event.startsAt), dtend };
}

/** Returns `{text, fileName, mimeType}` of an iCalendar file for `event`. It contains no invitee data. */
export function buildCalendarFile(event, eventUrl) {
  const properties = {
    uid: `${event.id}@porchlight`,
    dtstamp: createUtcTime(event.updatedAt),
    // SEQUENCE increases with each edit, so a later import replaces an earlier one.
    sequence: Math.max(0, Math.floor((event.updatedAt - event.createdAt) / SECOND)),
    ...getTimeProperties(event),
    summary: sanitizeText(event.title),
    location: sanitizeText(event.place) || null,
    description: sanitizeText(event.notes) || null,
    status: isCancelled(event) ? 'CANCELLED' : 'CONFIRMED',
    url: eventUrl,
  };
  const eventComponent = new ICAL.Component('vevent');
  for (const [name, value] of Object.entries(properties)) {
    if (value !== null) eventComponent.addPropertyWithValue(name, value);
  }

  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Porchlight//Plan//EN');
  calendar.addSubcomponent(eventComponent);
  return {
    text: `${calendar.toString()}\r\n`,
    fileName: buildFileName(event.title),
    mimeType: 'text/calendar',
  };
}
