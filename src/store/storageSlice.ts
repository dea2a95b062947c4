import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Household} from '../domain/household';
import type {ReadFailure} from '../domain/storage/readVersioned';
import type {SetAside} from '../domain/storage/setAside';

/** A mirror of what is on disk. */
interface StorageState {
  /** 0 until the first read; then counts each time the whole is replaced. */
  generation: number;
  household: Household | null;
  readFailure: ReadFailure | null;
  setAside: SetAside[];
}

const empty: StorageState = {
  generation: 0,
  household: null,
  readFailure: null,
  setAside: [],
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState: empty,
  reducers: {
    storageReplaced: (
      state,
      {payload}: PayloadAction<Partial<StorageState>>,
    ) => ({
      ...empty,
      ...payload,
      generation: state.generation + 1,
    }),
    editSaved(state, {payload}: PayloadAction<Household>) {
      state.household = payload;
    },
  },
});

export const {storageReplaced, editSaved} = storageSlice.actions;
