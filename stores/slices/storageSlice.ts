export interface StorageSlice {
  isLoaded: boolean;
  deviceId: string;
}

export const initialStorageSlice: StorageSlice = { isLoaded: false, deviceId: '' };
