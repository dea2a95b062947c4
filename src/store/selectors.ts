import {createSelectorCreator, lruMemoize} from '@reduxjs/toolkit';
import {factsOf} from '../domain/facts';
import {buildGiftPath} from '../domain/giftPath';
import type {Household} from '../domain/household';
import {deriveProcedures} from '../domain/procedures/derive';
import {
  groupPending,
  needingDate,
  pendingByDate,
} from '../domain/procedures/groups';
import {programmesById} from '../domain/subsidies';
import {buildTimeline} from '../domain/timeline';
import {wordings} from '../i18n/wording';
import type {RootState} from './store';

/** The state once there is a profile, as every screen but Onboarding has it. */
export type HomeState = RootState & {storage: {household: Household}};

export const hasHousehold = (state: RootState): state is HomeState =>
  state.storage.household !== null;

// Only the latest record is ever asked for, so only its results are kept.
const derive = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<HomeState>();

export const selectToday = (state: RootState) => state.session.today;

export function selectWording({storage, session}: RootState) {
  const choice =
    storage.household?.profile.language ?? session.onboardingLanguage;
  return wordings[choice === 'system' ? session.phoneLanguage : choice];
}

export const selectTheme = (state: RootState) =>
  state.storage.household?.profile.theme ?? 'system';

export const selectHousehold = (state: HomeState) => state.storage.household;
export const selectProfile = (state: HomeState) =>
  selectHousehold(state).profile;
export const selectPrompts = (state: HomeState) =>
  selectHousehold(state).prompts;
export const selectEntries = (state: HomeState) =>
  selectHousehold(state).procedures;
export const selectTicks = (state: HomeState) =>
  selectHousehold(state).bringItems;
export const selectCertificates = (state: HomeState) =>
  selectHousehold(state).certificates;
const selectProgrammeIds = (state: HomeState) =>
  selectHousehold(state).programmes;

export const selectProgrammes = derive([selectProgrammeIds], programmesById);

export const selectFacts = derive([selectProfile, selectProgrammes], factsOf);

export const selectProcedures = derive(
  [selectProfile, selectProgrammeIds, selectEntries, selectWording],
  (profile, programmes, procedures, wording) =>
    deriveProcedures({profile, programmes, procedures}, wording),
);

export const selectProcedure = (state: HomeState, id: string) =>
  selectProcedures(state).find(procedure => procedure.id === id);

export const selectPending = derive([selectProcedures], pendingByDate);

export const selectGroups = derive([selectPending, selectToday], groupPending);

export const selectUndated = derive(
  [selectProcedures, selectToday],
  needingDate,
);

/** The steps of chosen programmes, and the user's own subsidy deadlines. */
export const selectSubsidySteps = derive([selectProcedures], procedures =>
  procedures.filter(
    ({id, category}) => category === 'subsidy' && id !== 'subsidy',
  ),
);

export const selectTimeline = derive(
  [selectProfile, selectProcedures],
  buildTimeline,
);

export const selectGiftPath = derive(
  [selectProfile, selectTicks, selectProcedures, selectFacts, selectToday],
  (profile, bringItems, procedures, facts, today) =>
    buildGiftPath({profile, bringItems}, procedures, facts, today),
);

export const selectHasNoSubsidy = (state: HomeState) =>
  selectEntries(state).subsidy?.status === 'notNeeded';
