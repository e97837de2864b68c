import { Paths } from "expo-file-system";

/** jest-expo backs expo-file-system with the in-memory native module that the package ships. */
export function resetFileSystem() {
  jest.restoreAllMocks();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
}
