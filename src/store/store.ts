import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {Services} from '../services/Services';
import {createPhoneSync} from './phoneSync';
import {createQueue} from './queue';
import {sessionSlice} from './sessionSlice';
import {storageSlice} from './storageSlice';

const reducer = combineSlices(storageSlice, sessionSlice);

interface Dependencies extends Services {
  /** Every read and write of storage takes its turn here. */
  inTurn: ReturnType<typeof createQueue>;
}

export function createStore(services: Services) {
  const extraArgument: Dependencies = {...services, inTurn: createQueue()};
  return configureStore({
    reducer,
    middleware: defaults =>
      defaults({
        thunk: {extraArgument},
        // Both walk the whole record on each action, and Immer freezes it anyway.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createPhoneSync(services)),
  });
}

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ReturnType<typeof createStore>['dispatch'];
export type Thunk<T> = ThunkAction<T, RootState, Dependencies, UnknownAction>;
