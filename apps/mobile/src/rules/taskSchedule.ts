import type { Task } from '@baton/contracts';
import type { TFunction } from 'i18next';
import { DateTime } from 'luxon';

import { buildSortKey, sortByKey } from './sortKey';
import { formatTimeOrDay } from './timeFormat';

const GROUP_NAMES = ['overdue', 'today', 'upcoming', 'noDate'] as const;
const MORNING = { hour: 9, minute: 0 };
const MAX_WEEKDAY_OFFSET = 6;

export type TaskGroupName = (typeof GROUP_NAMES)[number];

export interface TaskGroup {
  name: TaskGroupName;
  tasks: Task[];
}

interface QuickDueTime {
  name: 'none' | 'inOneHour' | 'tomorrow' | 'nextWeek';
  dueAt: string | null;
}

/** Overdue means due before `now`. Today ends at midnight in the zone of `now`. */
export function getTaskGroupName(dueAt: string | null, now: DateTime): TaskGroupName {
  if (dueAt === null) {
    return 'noDate';
  }
  const dueTime = DateTime.fromISO(dueAt, { zone: now.zone });
  if (dueTime < now) {
    return 'overdue';
  }
  return dueTime.hasSame(now, 'day') ? 'today' : 'upcoming';
}

/** Returns the groups that have tasks, most urgent first. */
export function groupTasks(tasks: Task[], now: DateTime): TaskGroup[] {
  const groups = GROUP_NAMES.map((name): TaskGroup => ({ name, tasks: [] }));
  for (const task of sortByKey(tasks, getUrgencyKey, 'ascending')) {
    const name = getTaskGroupName(task.due_at, now);
    groups.find(group => group.name === name)?.tasks.push(task);
  }
  return groups.filter(group => group.tasks.length > 0);
}

export function listQuickDueTimes(now: DateTime): QuickDueTime[] {
  const minute = now.startOf('minute');
  return [
    { name: 'none', dueAt: null },
    { name: 'inOneHour', dueAt: minute.plus({ hours: 1 }).toISO() },
    { name: 'tomorrow', dueAt: minute.plus({ days: 1 }).set(MORNING).toISO() },
    { name: 'nextWeek', dueAt: minute.plus({ weeks: 1 }).set(MORNING).toISO() },
  ];
}

/** Returns a time for today, "Tomorrow", a weekday within a week, or else a date. */
export function formatDueTime(dueAt: string, now: DateTime, t: TFunction): string {
  const dueDay = DateTime.fromISO(dueAt, { zone: now.zone }).startOf('day');
  const dayOffset = Math.round(dueDay.diff(now.startOf('day'), 'days').days);
  if (dayOffset === 1) {
    return t('tasks.quickTimes.tomorrow');
  }
  return dayOffset > 1 && dayOffset <= MAX_WEEKDAY_OFFSET
    ? dueDay.toLocaleString({ weekday: 'short' })
    : formatTimeOrDay(dueAt, now, t);
}

function getUrgencyKey(task: Task): string {
  return buildSortKey(task.due_at ?? task.created_at, task.id);
}
