import { equal, match } from 'node:assert/strict';
import { test } from 'node:test';
import ICAL from 'ical.js';
import { buildAllDaySchedule } from '@porchlight/core/plan/events';
import { buildCalendarFile } from '@porchlight/core/plan/icalendar';
import { NOW, buildEvent } from './fixtures.js';

const buildFile = (fields) => buildCalendarFile(buildEvent(fields), 'https://porchlight.example/event/ann_1');
const parseEvent = ({ text }) => ICAL.Component.fromString(text).getFirstSubcomponent('vevent');

test('a timed event is exported in UTC', () => {
  match(buildFile().text, /\r\nDTSTART:20300620T220000Z\r\nDTEND:20300620T230000Z\r\n/);
});

test('an all-day event is exported as dates with an exclusive end', () => {
  const { text } = buildFile(buildAllDaySchedule('2030-12-30', '2030-12-31'));
  match(text, /\r\nDTSTART;VALUE=DATE:20301230\r\nDTEND;VALUE=DATE:20310101\r\n/);
});

test('long notes with separators and emoji survive a round trip', () => {
  const notes = `Bring: cake, tea; C:\\photos\n${'🎂é'.repeat(100)}`;
  equal(parseEvent(buildFile({ notes })).getFirstPropertyValue('description'), notes);
});

test('line breaks in notes cannot inject a property', () => {
  match(
    buildFile({ notes: 'a\rATTENDEE:x\r\nEND:VEVENT' }).text,
    /DESCRIPTION:a\\nATTENDEE:x\\nEND:VEVENT\r\n/,
  );
});

test('an edit increases the sequence number', () => {
  equal(parseEvent(buildFile({ updatedAt: NOW + 5000 })).getFirstPropertyValue('sequence'), 5);
});

test('the file name contains no path characters', () => {
  equal(buildFile({ title: '../Tomás: 50/50' }).fileName, 'Tomás-50-50.ics');
});
