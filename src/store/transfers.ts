import {calendarFile} from '../domain/exports/calendar';
import {certificatesCsv, proceduresCsv} from '../domain/exports/csv';
import {
  MAX_BACKUP_BYTES,
  readBackup,
  writeBackup,
  type Restorable,
} from '../domain/storage/backup';
import type {Reading} from '../domain/storage/readVersioned';
import {readSetAside, type SetAside} from '../domain/storage/setAside';
import {edits} from './edits';
import {attempt, saveEdit} from './saving';
import {
  hasHousehold,
  selectCertificates,
  selectHousehold,
  selectPending,
  selectProcedures,
  selectToday,
  selectWording,
  type HomeState,
} from './selectors';
import type {Thunk} from './store';

const CSV = {extension: 'csv', mimeType: 'text/csv'};

const EXPORTS = {
  procedures: {
    ...CSV,
    write: (state: HomeState) =>
      proceduresCsv(selectProcedures(state), selectWording(state)),
  },
  certificates: {
    ...CSV,
    write: (state: HomeState) =>
      certificatesCsv(selectCertificates(state), selectWording(state)),
  },
  calendar: {
    extension: 'ics',
    mimeType: 'text/calendar',
    write: (state: HomeState, now: number) =>
      calendarFile(selectPending(state), now, selectWording(state)),
  },
  backup: {
    extension: 'json',
    mimeType: 'application/json',
    write: (state: HomeState, now: number) =>
      writeBackup(selectHousehold(state), now),
  },
};

export type ExportKind = keyof typeof EXPORTS;

export const shareExport =
  (kind: ExportKind): Thunk<Promise<void>> =>
  async (dispatch, getState, {files, clock, inTurn}) => {
    // Waiting for a turn lets text that was typed a moment ago be saved first.
    const state = await inTurn(async () => getState());
    if (!hasHousehold(state)) {
      return;
    }
    const {extension, mimeType, write} = EXPORTS[kind];
    const today = selectToday(state);
    await dispatch(
      attempt(async () => {
        const shared = await files.share({
          name: `sumizumi-${kind}-${today}.${extension}`,
          mimeType,
          text: write(state, clock.now()),
        });
        if (shared && kind === 'backup') {
          await dispatch(
            saveEdit(edits.answerPrompt({backupHandledOn: today})),
          );
        }
      }, 'exportFailed'),
    );
  };

/** Null if the user cancels. Nothing changes until `replaceRecord`. */
export const pickBackup =
  (): Thunk<Promise<Reading<Restorable> | null>> =>
  async (_dispatch, _getState, {files}) => {
    try {
      const file = await files.pick();
      if (file && file.bytes > MAX_BACKUP_BYTES) {
        return {problem: 'tooLarge'};
      }
      return file && readBackup(await file.readText());
    } catch {
      return {problem: 'unreadable'};
    }
  };

export const openSetAside =
  (batch: SetAside): Thunk<Promise<Reading<Restorable>>> =>
  (_dispatch, getState, {repository, inTurn}) =>
    inTurn(async () => {
      const values = await repository.load().catch(() => null);
      const {household} = getState().storage;
      return values && household
        ? readSetAside(values, batch, household)
        : {problem: 'unreadable'};
    });
