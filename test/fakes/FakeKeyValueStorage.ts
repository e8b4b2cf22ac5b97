import type {KeyValueStorage} from '../../src/services/keyValueStorage/KeyValueStorage';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  writeCount = 0;
  canRead = true;
  canWrite = true;

  async getItem(key: string) {
    if (!this.canRead) {
      throw new Error(`Cannot read "${key}"`);
    }
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (!this.canWrite) {
      throw new Error(`Cannot write "${key}"`);
    }
    this.writeCount++;
    this.items.set(key, value);
  }

  /** Stores `fields` as if an earlier launch had written them. */
  seedSlice(sliceName: string, fields: object) {
    this.items.set(sliceName, JSON.stringify({version: 1, fields}));
  }
}
