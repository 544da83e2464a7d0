import type { Task } from '@baton/contracts';
import { useMemo } from 'react';

import { useNow } from '../native/useNow';
import { groupTasks, type TaskGroup } from '../rules/taskSchedule';
import { useSession } from '../session/sessionContext';
import { type PagedList, usePagedList } from '../session/usePagedList';
import { defineOpenTaskList } from './taskLists';

/** Returns the signed-in member's open tasks. The groups follow the clock. */
export function useOpenTasks(): { list: PagedList<Task>; groups: TaskGroup[] } {
  const memberId = useSession().membership.id;
  const now = useNow('minute');
  const list = usePagedList(useMemo(() => defineOpenTaskList(memberId), [memberId]));
  return { list, groups: useMemo(() => groupTasks(list.rows, now), [list.rows, now]) };
}

export function useOverdueTaskCount(): number {
  return useOpenTasks().groups.find(group => group.name === 'overdue')?.tasks.length ?? 0;
}
