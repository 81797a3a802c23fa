import { startRankedDevice } from '@/test/rankedDevice';

import { remapTaskIds } from './remapTaskIds';

test.each(['comparisons', 'dayMemberships'])(
  'keeps the identity of %s when no record refers to the task',
  async (tableName) => {
    const { store } = await startRankedDevice();
    const table = store.getState()[tableName];

    remapTaskIds(store, new Map([['provisional-id', 'assigned-id']]));

    expect(store.getState()[tableName]).toBe(table);
  },
);
