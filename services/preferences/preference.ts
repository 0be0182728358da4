import { z } from 'zod';
import { createObservable, type Observable } from '@/lib/observable';
import { createTaskQueue } from '@/lib/task-queue';

export const PREFERENCE_FORMAT_VERSION = 1;

/** The subset of AsyncStorage that preferences use. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface Preference<Value> extends Observable<Value> {
  /** Reads the stored value into the snapshot. A missing or unparsable one gives the default. */
  loadValue(): Promise<void>;
  /** Stores `transform` of the stored value. If storage fails, it rejects and changes nothing. */
  updateValue(transform: (value: Value) => Value): Promise<void>;
}

/** `schema` must parse `undefined` as the default value. */
export function createPreference<Value>(
  storage: KeyValueStorage,
  name: string,
  schema: z.ZodType<Value>
): Preference<Value> {
  const storageKey = `descant.${name}`;
  const envelopeSchema = z.object({ version: z.literal(PREFERENCE_FORMAT_VERSION), value: schema });
  const defaultValue = schema.parse(undefined);
  const observable = createObservable(defaultValue);
  const enqueueTask = createTaskQueue();

  async function readStoredValue(): Promise<{ value: Value; unparsableJson?: string }> {
    const json = await storage.getItem(storageKey);
    if (json === null) return { value: defaultValue };
    try {
      return envelopeSchema.parse(JSON.parse(json));
    } catch {
      return { value: defaultValue, unparsableJson: json };
    }
  }

  return {
    getSnapshot: observable.getSnapshot,
    subscribe: observable.subscribe,
    loadValue: () => enqueueTask(async () => observable.setValue((await readStoredValue()).value)),
    updateValue: (transform) =>
      enqueueTask(async () => {
        // Storage is read again because another browser tab may have written since the last load.
        const stored = await readStoredValue();
        if (stored.unparsableJson !== undefined) {
          await storage.setItem(`${storageKey}.backup.${Date.now()}`, stored.unparsableJson);
        }
        const value = schema.parse(transform(stored.value));
        const envelope = { version: PREFERENCE_FORMAT_VERSION, value };
        await storage.setItem(storageKey, JSON.stringify(envelope));
        observable.setValue(value);
      }),
  };
}
