import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Day} from '../data/vocabulary';
import type {ReminderHealth} from '../domain/banners';
import type {Household} from '../domain/household';
import type {Reminder} from '../domain/reminders/planReminders';
import type {Language} from '../i18n/language';
import type {ErrorKey} from '../i18n/wording';

interface Surroundings {
  today: Day;
  phoneLanguage: Language;
}

/** What lasts only while the app is running. */
interface SessionState extends Surroundings {
  /** Chosen on Onboarding, before there is a profile to hold it. */
  onboardingLanguage: Language | 'system';
  reminderHealth: ReminderHealth;
  /** Up to this instant, the phone is known to have blocked reminders. */
  blockedUntil: number;
  reminders: Reminder[];
  /** Outlives a deleted record, so that the next one adds none on that day. */
  remindedOn: Day | null;
  /** A link that waits for the data and the navigator to be ready. */
  pendingLink: string | null;
  failure: ErrorKey | null;
}

// The store reads its real surroundings before anything is drawn.
const initialState: SessionState = {
  today: '',
  phoneLanguage: 'ja',
  onboardingLanguage: 'system',
  reminderHealth: 'working',
  blockedUntil: 0,
  reminders: [],
  remindedOn: null,
  pendingLink: null,
  failure: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    surroundingsRead(state, {payload}: PayloadAction<Surroundings>) {
      Object.assign(state, payload);
    },
    onboardingLanguageChosen(
      state,
      {payload}: PayloadAction<Language | 'system'>,
    ) {
      state.onboardingLanguage = payload;
    },
    recordDeleted(state, {payload}: PayloadAction<Household>) {
      state.onboardingLanguage = payload.profile.language;
      state.remindedOn = payload.reminderLog.remindedOn;
    },
    remindersRebuilt(
      state,
      {
        payload,
      }: PayloadAction<{health: ReminderHealth; plan: Reminder[]; at: number}>,
    ) {
      if (state.reminderHealth === 'blocked') {
        state.blockedUntil = payload.at;
      }
      state.reminderHealth = payload.health;
      state.reminders = payload.plan;
    },
    linkReceived(state, {payload}: PayloadAction<string>) {
      state.pendingLink = payload;
    },
    linkFollowed(state) {
      state.pendingLink = null;
    },
    failed(state, {payload}: PayloadAction<ErrorKey>) {
      state.failure = payload;
    },
    failureCleared(state) {
      state.failure = null;
    },
  },
});

export const {
  surroundingsRead,
  onboardingLanguageChosen,
  recordDeleted,
  remindersRebuilt,
  linkReceived,
  linkFollowed,
  failed,
  failureCleared,
} = sessionSlice.actions;
