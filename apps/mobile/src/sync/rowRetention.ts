import type { OrganizationStore } from '../state/store';
import { type ResourceName, selectTable } from '../state/tables';
import { selectRecentRows } from './cacheContents';

/** A table is pruned each time that it has grown by this many rows. */
const PRUNE_INTERVAL_ROW_COUNT = 2000;
const KEPT_RECENT_ROW_COUNT = 500;

/** Rows that a mounted screen shows. */
interface Retainer {
  resource: ResourceName;
  listKey?: string;
  getRowIds: () => string[];
}

export interface RowRetention {
  /** Returns a function that releases the rows. */
  retainRows: (retainer: Retainer) => () => void;
}

/** Bounds memory: events add every row of the organization, including those that nobody opens. */
export function createRowRetention(store: OrganizationStore): RowRetention {
  const retainers = new Set<Retainer>();
  const sizeAfterPruning = new Map<ResourceName, number>();

  store.subscribe(({ tables }) => {
    for (const resource of Object.keys(tables) as ResourceName[]) {
      const { size } = selectTable(store.getState(), resource);
      if (size > (sizeAfterPruning.get(resource) ?? 0) + PRUNE_INTERVAL_ROW_COUNT) {
        pruneTable(resource);
      }
    }
  });

  function pruneTable(resource: ResourceName): void {
    const state = store.getState();
    const resourceRetainers = Array.from(retainers).filter(
      retainer => retainer.resource === resource
    );
    const keptIds = new Set([
      ...resourceRetainers.flatMap(retainer => retainer.getRowIds()),
      ...selectRecentRows(state, resource, KEPT_RECENT_ROW_COUNT).map(row => row.id),
    ]);
    const table = new Map(
      Array.from(selectTable(state, resource)).filter(([id]) => keptIds.has(id))
    );
    // A list that has lost rows loads again when a screen next shows it.
    const listRanges = Object.entries(state.listRanges).filter(
      ([key, range]) =>
        range.resource !== resource || resourceRetainers.some(({ listKey }) => listKey === key)
    );
    sizeAfterPruning.set(resource, table.size);
    store.setState({
      tables: { ...state.tables, [resource]: table },
      listRanges: Object.fromEntries(listRanges),
    });
  }

  return {
    retainRows(retainer) {
      retainers.add(retainer);
      return () => retainers.delete(retainer);
    },
  };
}
