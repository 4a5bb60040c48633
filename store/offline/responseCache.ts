/** The last response of each GET request, in AsyncStorage, for one owner at a time. */
import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'responseCache';
const INDEX_KEY = `${KEY_PREFIX}:index`;
/** In characters. Android limits AsyncStorage to 6 MB, which the upload queue shares. */
export const MAX_TOTAL_LENGTH = 2_000_000;
const MAX_ENTRY_LENGTH = 300_000;
const MAX_ENTRY_COUNT = 400;

interface CacheIndex {
  owner: string;
  /** Newest first. */
  entries: { key: string; length: number }[];
}

export interface CachedResponse {
  data: unknown;
  savedAt: number;
}

let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs operations in call order. A failing storage counts as an empty cache. */
function runInOrder<Result>(operation: () => Promise<Result>): Promise<Result | undefined> {
  const result = lastOperation.then(operation).catch(() => undefined);
  lastOperation = result;
  return result;
}

function toStorageKey(requestKey: string): string {
  return `${KEY_PREFIX}:entry:${requestKey}`;
}

async function readJson<Value>(key: string): Promise<Value | undefined> {
  const text = await AsyncStorage.getItem(key);
  return text === null ? undefined : JSON.parse(text);
}

/** Resolves to the index if one of `owners` has the cache. */
async function readIndex(...owners: string[]): Promise<CacheIndex | undefined> {
  const index = await readJson<CacheIndex>(INDEX_KEY).catch(() => undefined);
  return index && owners.includes(index.owner) ? index : undefined;
}

async function eraseCache(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}

/** Resolves to whether the cache was erased. */
export function eraseCacheUnlessOwnedBy(owners: string[]): Promise<boolean | undefined> {
  return runInOrder(async () => {
    if (await readIndex(...owners)) return false;
    await eraseCache();
    return true;
  });
}

/** Gives `owner` an empty cache unless it has the cache. Resolves to whether it was erased. */
export function assignCacheOwner(owner: string): Promise<boolean | undefined> {
  return runInOrder(async () => {
    if (await readIndex(owner)) return false;
    await eraseCache();
    await AsyncStorage.setItem(INDEX_KEY, JSON.stringify({ owner, entries: [] }));
    return true;
  });
}

export function readResponse(owner: string, requestKey: string) {
  return runInOrder(
    async () => (await readIndex(owner)) && readJson<CachedResponse>(toStorageKey(requestKey)),
  );
}

export function deleteResponse(requestKey: string) {
  return runInOrder(() => AsyncStorage.removeItem(toStorageKey(requestKey)));
}

/** Stores `data` if `owner` still has the cache, and evicts the oldest entries past the limits. */
export function writeResponse(owner: string, requestKey: string, data: unknown) {
  return runInOrder(async () => {
    const index = await readIndex(owner);
    if (!index) return;
    const key = toStorageKey(requestKey);
    const text = JSON.stringify({ data, savedAt: Date.now() });
    if (text.length > MAX_ENTRY_LENGTH) return AsyncStorage.removeItem(key);

    const entries = [{ key, length: text.length }, ...index.entries.filter((e) => e.key !== key)];
    let totalLength = entries.reduce((sum, { length }) => sum + length, 0);
    const evictedKeys = [];
    while (totalLength > MAX_TOTAL_LENGTH || entries.length > MAX_ENTRY_COUNT) {
      const oldestEntry = entries.pop()!;
      totalLength -= oldestEntry.length;
      evictedKeys.push(oldestEntry.key);
    }
    if (evictedKeys.length > 0) await AsyncStorage.multiRemove(evictedKeys);
    await AsyncStorage.multiSet([
      [INDEX_KEY, JSON.stringify({ owner, entries })],
      [key, text],
    ]);
  });
}
