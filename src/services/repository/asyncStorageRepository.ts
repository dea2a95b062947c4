import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Repository, StoredValues} from './Repository';

// Only a named store writes a batch in one transaction on iOS. Changing the
// name would hide every user's record.
const storage = createAsyncStorage('sumizumi');

export const asyncStorageRepository: Repository = {
  async load() {
    const keys = await storage.getAllKeys();
    const found = await storage.getMany(keys);
    const values: StoredValues = {};
    for (const key of keys) {
      const value = found[key];
      if (typeof value !== 'string') {
        throw new Error(`The stored value of "${key}" could not be read.`);
      }
      values[key] = value;
    }
    return values;
  },
  save: values => storage.setMany(values),
  clear: () => storage.clear(),
};
