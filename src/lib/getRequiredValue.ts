/** For a map that holds every key by construction. */
export function getRequiredValue<Key, Value>(map: ReadonlyMap<Key, Value>, key: Key): Value {
  const value = map.get(key);
  if (value === undefined) throw new Error(`map has no value for key ${JSON.stringify(key)}`);
  return value;
}
