import type {Reducer} from '@reduxjs/toolkit';
import {persistReducer, type PersistedState} from 'redux-persist';
import type {KeyValueStorage} from '../../services/keyValueStorage/KeyValueStorage';
import {STORED_VERSION, type StoredFields} from './migrations';
import {parseStoredSlice, type SliceSchema} from './parseStoredSlice';

interface StoredSlice {
  schema: SliceSchema;
  loadedFields: StoredFields;
  latestJson: string | null;
  /** Differs from `latestJson` after a failed write. */
  writtenJson: string | null;
}

/** Stores each slice under its own key, so that damage to one leaves the others whole. */
export class SliceStorage {
  private readonly slices = new Map<string, StoredSlice>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onWriteFailed: () => void,
  ) {}

  /** Persists the fields of `schema`, and no others. */
  persistSlice<State>(
    name: string,
    reducer: Reducer<State>,
    schema: SliceSchema,
  ): Reducer<State> {
    const slice: StoredSlice = {
      schema,
      loadedFields: {},
      latestJson: null,
      writtenJson: null,
    };
    this.slices.set(name, slice);
    const persistedReducer = persistReducer(
      {
        key: name,
        version: STORED_VERSION,
        whitelist: Object.keys(schema.entries),
        // After its default timeout, redux-persist would overwrite the stored state.
        timeout: 0,
        serialize: false,
        getStoredState: async () => slice.loadedFields as PersistedState,
        storage: {
          getItem: async () => slice.loadedFields,
          removeItem: async () => {},
          setItem: (_key, {_persist, ...fields}: StoredFields) => {
            slice.latestJson = JSON.stringify({
              version: STORED_VERSION,
              fields,
            });
            return this.writeSlice(name, slice);
          },
        },
      },
      reducer,
    );
    return persistedReducer as Reducer<State>;
  }

  /**
   * Must resolve before persisting starts, so that a failed read never leads to
   * a write. A damaged slice is copied to a backup key first.
   */
  async loadSlices(): Promise<{damagedSliceNames: string[]}> {
    const damagedSliceNames: string[] = [];
    await Promise.all(
      [...this.slices].map(async ([name, slice]) => {
        const json = await this.storage.getItem(name);
        if (json === null) {
          return;
        }
        const {fields, isDamaged} = parseStoredSlice(name, json, slice.schema);
        if (isDamaged) {
          await this.storage.setItem(`${name}.damaged`, json);
          damagedSliceNames.push(name);
        }
        Object.assign(slice, {
          loadedFields: fields,
          latestJson: json,
          writtenJson: json,
        });
      }),
    );
    return {damagedSliceNames};
  }

  async retryFailedWrites(): Promise<void> {
    await Promise.all(
      [...this.slices].map(([name, slice]) => this.writeSlice(name, slice)),
    );
  }

  private async writeSlice(name: string, slice: StoredSlice): Promise<void> {
    const json = slice.latestJson;
    if (json === null || json === slice.writtenJson) {
      return;
    }
    slice.writtenJson = json;
    try {
      await this.storage.setItem(name, json);
    } catch {
      slice.writtenJson = null;
      this.onWriteFailed();
    }
  }
}
