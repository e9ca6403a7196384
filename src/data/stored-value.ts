import { useCallback, useMemo, useSyncExternalStore } from 'react';
import type { z } from 'zod';

import type { KeyValueStore } from '../services/key-value-store';
import { useServices } from '../services/services-context';

/** A JSON value in the key-value store. `schema` must end in `.catch()`, which supplies the default. */
export interface StoredValue<Value> {
  key: string;
  schema: z.ZodType<Value>;
}

export function readStoredValue<Value>(store: KeyValueStore, { key, schema }: StoredValue<Value>): Value {
  return schema.parse(parseJson(store.getString(key)));
}

export function writeStoredValue<Value>(store: KeyValueStore, { key }: StoredValue<Value>, value: Value): void {
  store.setString(key, JSON.stringify(value));
}

/** Re-renders only when this key changes. `schema` must be a module constant. */
export function useStoredValue<Value>({ key, schema }: StoredValue<Value>): Value {
  const { keyValueStore } = useServices();
  const subscribe = useCallback((listener: () => void) => keyValueStore.addChangeListener(listener), [keyValueStore]);
  const json = useSyncExternalStore(subscribe, () => keyValueStore.getString(key));
  return useMemo(() => schema.parse(parseJson(json)), [json, schema]);
}

/** Returns undefined for missing or malformed `json`, so that the schema applies its default. */
function parseJson(json: string | undefined): unknown {
  if (json === undefined) return undefined;
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}
