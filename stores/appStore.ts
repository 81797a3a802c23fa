import { createStore, type StoreApi } from 'zustand/vanilla';

import { type HistorySlice, initialHistorySlice } from './slices/historySlice';
import { initialRecordsSlice, type RecordsSlice } from './slices/recordsSlice';
import { initialRemindersSlice, type RemindersSlice } from './slices/remindersSlice';
import { createSessionSlice, type SessionSlice } from './slices/sessionSlice';
import { initialStorageSlice, type StorageSlice } from './slices/storageSlice';
import { initialSyncSlice, type SyncSlice } from './slices/syncSlice';
import { initialWidgetsSlice, type WidgetsSlice } from './slices/widgetsSlice';

export type AppState = RecordsSlice &
  RemindersSlice &
  HistorySlice &
  SessionSlice &
  WidgetsSlice &
  StorageSlice &
  SyncSlice;

interface StoreDependencies {
  getNow(): number;
  createId(): string;
}

export type AppStore = StoreApi<AppState> & StoreDependencies;

export function createAppStore(dependencies: StoreDependencies): AppStore {
  const store = createStore<AppState>(() => ({
    ...initialRecordsSlice,
    ...initialRemindersSlice,
    ...initialHistorySlice,
    ...createSessionSlice(dependencies.getNow()),
    ...initialWidgetsSlice,
    ...initialStorageSlice,
    ...initialSyncSlice,
  }));
  return { ...store, getNow: () => dependencies.getNow(), createId: () => dependencies.createId() };
}
