/** The subset of AsyncStorage that the app uses. One `setItem` call is atomic; two are not. */
export interface StorageGateway {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
