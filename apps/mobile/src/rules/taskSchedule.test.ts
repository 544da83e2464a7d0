import { DateTime } from 'luxon';

import { i18n } from '../i18n/i18n';
import { formatDueTime, getTaskGroupName, groupTasks, listQuickDueTimes } from './taskSchedule';

const MEXICO_CITY = 'America/Mexico_City';
const NEW_YORK = 'America/New_York';

function parseTime(localTime: string, zone = MEXICO_CITY) {
  return DateTime.fromISO(localTime, { zone });
}

function formatUtc(localTime: string, zone = MEXICO_CITY) {
  return parseTime(localTime, zone).toUTC().toISO();
}

it.each([
  ['2027-01-09T18:00', 'overdue'],
  ['2027-01-10T10:44', 'overdue'],
  ['2027-01-10T10:45', 'today'],
  ['2027-01-10T23:59', 'today'],
  ['2027-01-11T00:00', 'upcoming'],
])('at 10:45 on 10 January, a task due %s is %s', (dueTime, expected) => {
  expect(getTaskGroupName(formatUtc(dueTime), parseTime('2027-01-10T10:45'))).toBe(expected);
});

it.each([
  ['2027-01-10T23:59:59', 'upcoming'],
  ['2027-01-11T00:00:00', 'today'],
])("at %s, the next morning's task is %s", (now, expected) => {
  expect(getTaskGroupName(formatUtc('2027-01-11T09:00'), parseTime(now))).toBe(expected);
});

it.each([
  [MEXICO_CITY, 'today'],
  ['Asia/Kolkata', 'upcoming'],
  ['Pacific/Auckland', 'today'],
])('on a device in %s at noon UTC, a task due in 7 hours is %s', (zone, expected) => {
  const now = parseTime('2027-01-10T12:00Z', zone);

  expect(getTaskGroupName('2027-01-10T19:00:00Z', now)).toBe(expected);
});

it('ends Today after 23 hours when daylight saving starts', () => {
  const now = parseTime('2027-03-14T00:00', NEW_YORK);

  expect(getTaskGroupName(now.plus({ hours: 23.5 }).toISO(), now)).toBe('upcoming');
});

it('ends Today after 25 hours when daylight saving ends', () => {
  const now = parseTime('2027-11-07T00:00', NEW_YORK);

  expect(getTaskGroupName(now.plus({ hours: 24.5 }).toISO(), now)).toBe('today');
});

describe('groupTasks', () => {
  const tasks = [
    { id: 'undated', due_at: null, created_at: formatUtc('2027-01-01T09:00') },
    { id: 'later', due_at: formatUtc('2027-01-10T17:00') },
    { id: 'earlier', due_at: formatUtc('2027-01-10T12:00') },
    { id: 'overdue', due_at: formatUtc('2027-01-09T12:00') },
  ];
  const groups = groupTasks(tasks, parseTime('2027-01-10T10:45'));

  it('orders the non-empty groups by urgency', () => {
    expect(groups.map(group => group.name)).toEqual(['overdue', 'today', 'noDate']);
  });

  it('orders the tasks of each group by due time', () => {
    const taskIds = groups.map(group => group.tasks.map(task => task.id));

    expect(taskIds).toEqual([['overdue'], ['earlier', 'later'], ['undated']]);
  });
});

it('keeps the Tomorrow choice at 09:00 across a daylight-saving change', () => {
  expect(listQuickDueTimes(parseTime('2027-03-13T23:30:20', NEW_YORK))).toContainEqual({
    name: 'tomorrow',
    dueAt: '2027-03-14T09:00:00.000-04:00',
  });
});

it.each([
  ['2027-01-09T09:00', 'Yesterday'],
  ['2027-01-11T09:00', 'Tomorrow'],
  ['2027-01-14T09:00', 'Thu'],
  ['2027-01-17T09:00', 'Jan 17'],
])('on 10 January, labels a task due %s "%s"', (dueTime, expected) => {
  expect(formatDueTime(formatUtc(dueTime), parseTime('2027-01-10T10:45'), i18n.t)).toBe(expected);
});
