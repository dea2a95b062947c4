import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {CertificateType} from '../data/vocabulary';
import {
  BLANK_ENTRY,
  type Certificate,
  type Entry,
  type Household,
  type Profile,
  type Prompts,
} from '../domain/household';
import {withMember} from '../domain/lists';

export type EntryChanges = Record<string, Partial<Entry>>;

function changeEntries({procedures}: Household, changes: EntryChanges) {
  for (const [id, change] of Object.entries(changes)) {
    procedures[id] = {...(procedures[id] ?? BLANK_ENTRY), ...change};
  }
}

// This slice is not mounted: `saveEdit` runs it, and the store takes the result
// only once it is on disk. So it never starts from an initial state.
const slice = createSlice({
  name: 'edits',
  initialState: {} as Household,
  reducers: {
    changeProfile(
      household,
      {
        payload: {entries = {}, ...profile},
      }: PayloadAction<Partial<Profile> & {entries?: EntryChanges}>,
    ) {
      Object.assign(household.profile, profile);
      changeEntries(household, entries);
    },
    changeEntries(household, {payload}: PayloadAction<EntryChanges>) {
      changeEntries(household, payload);
    },
    deleteCustom({procedures}, {payload: id}: PayloadAction<string>) {
      Reflect.deleteProperty(procedures, id);
    },
    togglePaper(
      {bringItems},
      {payload: {id, key}}: PayloadAction<{id: string; key: string}>,
    ) {
      const ticks = bringItems[id] ?? [];
      bringItems[id] = withMember(ticks, key, !ticks.includes(key));
    },
    chooseProgramme(
      household,
      {payload}: PayloadAction<{id: string; entries: EntryChanges}>,
    ) {
      household.programmes = withMember(household.programmes, payload.id, true);
      changeEntries(household, payload.entries);
    },
    // Its entries stay, so that choosing it again brings them back.
    removeProgramme(household, {payload: id}: PayloadAction<string>) {
      household.programmes = withMember(household.programmes, id, false);
    },
    changeCertificate(
      {certificates},
      {
        payload: {type, ...change},
      }: PayloadAction<
        Partial<Certificate> & {type: CertificateType; updatedAt: string}
      >,
    ) {
      const before = certificates[type] ?? {stored: false, location: ''};
      certificates[type] = {...before, ...change};
    },
    changeReminderPrefs(
      {reminderPrefs},
      {payload}: PayloadAction<Partial<Household['reminderPrefs']>>,
    ) {
      Object.assign(reminderPrefs, payload);
    },
    answerPrompt({prompts}, {payload}: PayloadAction<Partial<Prompts>>) {
      Object.assign(prompts, payload);
    },
  },
});

export const {actions: edits, reducer: applyEdit} = slice;

export type Edit = ReturnType<(typeof edits)[keyof typeof edits]>;
