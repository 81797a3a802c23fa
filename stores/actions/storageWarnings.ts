import type { AppStore } from '@/stores/appStore';

export function dismissUnreadableDataWarning(store: AppStore): void {
  store.setState({ hasUnreadableData: false });
}

export function dismissNewerFormatWarning(store: AppStore): void {
  store.setState({ hasNewerFormatData: false });
}
