import type { AppStore } from '@/stores/appStore';
import type { Notice } from '@/stores/slices/sessionSlice';

export function showNotice(store: AppStore, notice: Pick<Notice, 'message' | 'tone'>): void {
  store.setState({ notice: { ...notice, id: store.createId(), undoEntryId: null } });
}
