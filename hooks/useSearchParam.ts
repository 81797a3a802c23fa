import { useLocalSearchParams } from 'expo-router';

/** Returns the route's parameter `name`: an empty string when it is absent, and the first value when it repeats. */
export function useSearchParam(name: string): string {
  const [value] = [useLocalSearchParams()[name]].flat();
  return value ?? '';
}
