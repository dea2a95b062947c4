import {bannerFor} from '../../src/domain/banners';
import {
  movedIn,
  NOT_NEEDED,
  proceduresOf,
  SUBMITTED,
  TODAY,
  withEntries,
} from '../support/households';

function bannerWith({
  profile,
  procedures = {},
  prompts,
  today = TODAY,
  reminders = 'working',
  pausesUnusedApps = false,
}) {
  const home = withEntries(procedures, profile);
  return bannerFor(
    {...home, prompts: {...home.prompts, ...prompts}},
    proceduresOf(home),
    today,
    {reminders, pausesUnusedApps},
  );
}

const late = {profile: movedIn('2026-06-01')};
const off = {profile: {notificationsOn: false}};
const android = {pausesUnusedApps: true};
const submitted = {procedures: {address: SUBMITTED}};
const all = {...late, ...android, ...submitted};
const backedUp = {...submitted, prompts: {backupHandledOn: '2027-01-07'}};

test.each([
  ['blocked', {...all, reminders: 'blocked'}],
  ['failed', {...all, reminders: 'failed'}],
  ['catchUp', all],
  ['appPausing', {...all, prompts: {catchUpDismissed: true}}],
  [
    'backup',
    {...all, prompts: {catchUpDismissed: true, appPausingDismissed: true}},
  ],
])('%s comes before the banners below it', (banner, situation) => {
  expect(bannerWith(situation)).toBe(banner);
});

test.each([
  ['for a new owner', {}],
  [
    'about reminders that are turned off',
    {...off, ...android, reminders: 'blocked'},
  ],
  ['to catch up on what fell overdue after installing', {today: '2027-02-01'}],
  [
    'to back up before anything is submitted',
    {procedures: {address: NOT_NEEDED}},
  ],
  ['within a year of a backup', {...backedUp, today: '2028-01-06'}],
])('there is no banner %s', (_, situation) => {
  expect(bannerWith(situation)).toBeNull();
});

test('the backup banner returns after a year', () => {
  expect(bannerWith({...backedUp, today: '2028-01-07'})).toBe('backup');
});
