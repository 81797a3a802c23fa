import { useEffect } from 'react';

import { showToast } from '@/components/ui/showToast';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useAppStore } from '@/hooks/useAppStore';
import { undoChange } from '@/stores/actions/history';

/** Shows the store's notice as a toast, and dismisses the toast when the notice is cleared or replaced. */
export function NoticeToast() {
  const store = useAppStore();
  const notice = useAppSelector((state) => state.notice);

  useEffect(() => {
    if (!notice) return;
    const undoAction = { label: 'Undo', onPress: () => undoChange(store) };
    return showToast({ ...notice, action: notice.undoEntryId === null ? undefined : undoAction });
  }, [notice, store]);

  return null;
}
