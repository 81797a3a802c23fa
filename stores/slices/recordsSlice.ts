import { DAY_KINDS, DAY_NAMES } from '@/lib/scopes/days';
import { createScope } from '@/lib/scopes/defaultScopes';
import type { RecordTables } from '@/stores/recordTables';
import type { Preferences } from '@/types/preferences';

export interface RecordsSlice extends RecordTables {
  preferences: Preferences;
}

export const initialRecordsSlice: RecordsSlice = {
  comparisons: [],
  scopes: DAY_KINDS.map((day) => createScope({ id: day, kind: day, name: DAY_NAMES[day], createdAt: 0 })),
  dayMemberships: [],
  reviews: [],
  preferences: { hasAnsweredOverdueOffer: false, lastAddListIds: {} },
};
