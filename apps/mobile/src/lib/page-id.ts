import { useLocalSearchParams } from "expo-router";

/** The page named by the address, on screens under `/pages/:id`. */
export function usePageId(): string {
  return useLocalSearchParams<{ id: string }>().id;
}
