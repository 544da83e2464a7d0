import { type AsyncStorage, createAsyncStorage } from '@react-native-async-storage/async-storage';

/** The native module runs calls concurrently, so the caller must order its writes to one key. */
export type KeyValueStorage = AsyncStorage;

/** Separate databases, so that a corrupt cache takes neither settings nor unsent messages with it. */
export interface DeviceStorage {
  settings: KeyValueStorage;
  cache: KeyValueStorage;
  /** Queued messages, and the input in composers. */
  outbox: KeyValueStorage;
}

export function createDeviceStorage(): DeviceStorage {
  return {
    settings: createAsyncStorage('settings'),
    cache: createAsyncStorage('cache'),
    outbox: createAsyncStorage('outbox'),
  };
}
