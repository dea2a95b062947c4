import {useCallback, useContext} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {WordingContext} from '../contexts/WordingContext';
import type {Entry} from '../domain/household';
import {edits, type Edit} from '../store/edits';
import {saveEdit} from '../store/saving';
import {selectToday, type HomeState} from '../store/selectors';
import type {AppDispatch, RootState} from '../store/store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** For screens inside the navigator, which is mounted only with a profile. */
export const useHomeSelector = useSelector.withTypes<HomeState>();

export const useWording = () => useContext(WordingContext);
export const useToday = () => useAppSelector(selectToday);

/** Resolves false if the edit was not saved. The user has then been told. */
export function useSave() {
  const dispatch = useAppDispatch();
  return useCallback((edit: Edit) => dispatch(saveEdit(edit)), [dispatch]);
}

export function useSaveEntry(id: string) {
  const save = useSave();
  return (change: Partial<Entry>) => save(edits.changeEntries({[id]: change}));
}
