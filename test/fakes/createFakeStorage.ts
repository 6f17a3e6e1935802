import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

export interface FakeStorage extends KeyValueStorage {
  /** The stored strings by key. Set one directly to simulate a corrupt record. */
  records: Map<string, string>;
  /** Reading one of these keys rejects, and so does a multiGet that includes one. */
  unreadableKeys: Set<string>;
  shouldFailReads: boolean;
  shouldFailWrites: boolean;
}

/** An in-memory AsyncStorage. */
export function createFakeStorage(): FakeStorage {
  function readRecord(key: string): string | null {
    if (storage.shouldFailReads || storage.unreadableKeys.has(key)) {
      throw new Error(`Simulated read failure for ${key}`);
    }
    return storage.records.get(key) ?? null;
  }

  function assertWritable(key: string) {
    if (storage.shouldFailWrites) {
      throw new Error(`Simulated write failure for ${key}`);
    }
  }

  const storage: FakeStorage = {
    records: new Map(),
    unreadableKeys: new Set(),
    shouldFailReads: false,
    shouldFailWrites: false,

    async getAllKeys() {
      if (storage.shouldFailReads) {
        throw new Error('Simulated read failure for getAllKeys');
      }
      return Array.from(storage.records.keys());
    },
    multiGet: async (keys) => keys.map((key) => [key, readRecord(key)]),
    getItem: async (key) => readRecord(key),
    async setItem(key, value) {
      assertWritable(key);
      storage.records.set(key, value);
    },
    async removeItem(key) {
      assertWritable(key);
      storage.records.delete(key);
    },
  };
  return storage;
}
