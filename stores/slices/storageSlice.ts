export interface StorageSlice {
  isLoaded: boolean;
  deviceId: string;
  hasLoadFailed: boolean;
  hasSaveFailed: boolean;
  /** True when this launch found a stored value that is partly or wholly invalid. */
  hasUnreadableData: boolean;
  /** True when this launch found a stored value that a newer version of the app wrote. */
  hasNewerFormatData: boolean;
}

export const initialStorageSlice: StorageSlice = {
  isLoaded: false,
  deviceId: '',
  hasLoadFailed: false,
  hasSaveFailed: false,
  hasUnreadableData: false,
  hasNewerFormatData: false,
};
