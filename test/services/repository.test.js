import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {asyncStorageRepository as repository} from '../../src/services/repository/asyncStorageRepository';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

const storage = createAsyncStorage('sumizumi');

afterEach(() => {
  jest.restoreAllMocks();
  return storage.clear();
});

test('loads every key of the named store, known or not', async () => {
  await storage.setMany({profile: '{}', fromNewerVersion: '[]', empty: ''});
  expect(await repository.load()).toEqual({
    profile: '{}',
    fromNewerVersion: '[]',
    empty: '',
  });
});

test('saves in one batch and leaves other keys', async () => {
  await repository.save({profile: '1', prompts: '1'});
  const setMany = jest.spyOn(storage, 'setMany');
  await repository.save({profile: '2', procedures: '2'});
  expect(setMany).toHaveBeenCalledTimes(1);
  expect(await repository.load()).toEqual({
    profile: '2',
    procedures: '2',
    prompts: '1',
  });
});

test('clears everything', async () => {
  await repository.save({profile: '{}'});
  await repository.clear();
  expect(await repository.load()).toEqual({});
});

test('rejects a load that gets no value for a listed key', async () => {
  await repository.save({profile: '{}', procedures: '{}'});
  jest
    .spyOn(storage, 'getMany')
    .mockResolvedValue({profile: '{}', procedures: null});
  await expect(repository.load()).rejects.toThrow('procedures');
});

test('passes on a failed write', async () => {
  jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('Disk full'));
  await expect(repository.save({profile: '{}'})).rejects.toThrow('Disk full');
});
