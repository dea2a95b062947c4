import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../src/App';
import {rules} from '../../src/data/rules';
import {prefectureOf} from '../../src/domain/home';
import {procedureLink} from '../../src/domain/links';
import {
  decodeHousehold,
  encodeHousehold,
} from '../../src/domain/storage/encode';
import {wordings} from '../../src/i18n/wording';
import {createTestServices} from '../standIns';

// No timer fires by itself, so a test decides whether a pause has passed.
jest.useFakeTimers();

export const {t, fullDay} = wordings.en;
export const titleOf = key => rules.templates[key].title.en;

/** Does something, and waits for the stand-ins, which need no timer. */
export async function when(action) {
  await act(async () => action());
}

/** Lets transitions end, and the pause after typing pass. */
export const pause = () => when(() => jest.advanceTimersByTimeAsync(1000));

/** What the phone stores for a household that has been through Onboarding. */
const storedFor = home =>
  encodeHousehold({...home, prompts: {...home.prompts, permissionAsked: true}});

export const phoneWith = (home, options) =>
  createTestServices({stored: storedFor(home), ...options});

export const savedOn = phone => decodeHousehold(phone.repository.values).value;

export async function open(phone) {
  render(<App services={phone} />);
  await pause();
  return phone;
}

export const openWith = (home, options) => open(phoneWith(home, options));

export async function openDetail(home, id, options) {
  const phone = await openWith(home, options);
  await when(() => phone.system.link(procedureLink(id)));
  await pause();
  return phone;
}

// A row is named by all its lines, so controls are found by one of them.
const named = name =>
  screen.queryAllByLabelText(name).at(-1) ?? screen.getAllByText(name).at(-1);

/** Presses the last control of that name, as a sheet is drawn after its opener. */
export async function tap(name) {
  await when(() => fireEvent.press(named(name)));
  await pause();
}

export const field = label => screen.getByLabelText(label);
export const type = (label, value) =>
  when(() => fireEvent.changeText(field(label), value));

export const text = content => screen.queryAllByText(content).at(-1) ?? null;
export const heading = name => screen.queryByRole('heading', {name});
export const home = () => heading(t('appName')) && text(t('custom.add'));
export const back = () => tap(t('common.back'));

const picker = label => screen.getByLabelText(`${label}:`, {exact: false});

export async function pickDate(label, day) {
  await when(() => fireEvent.press(picker(label)));
  await when(() => fireEvent.changeText(named(label), day));
  await tap(t('common.done'));
}

export async function pickPrefecture(code) {
  await when(() => fireEvent.press(picker(t('profile.prefecture'))));
  await tap(prefectureOf(code).name.en);
}

/** Enters a used home in Aichi, up to and including the last page's button. */
export async function onboard() {
  await tap(t('welcome.accept'));
  await tap(t('houseType.used.label'));
  await tap(t('common.next'));
  await pickDate(t('profile.handoverDate'), '2027-01-05');
  await pickPrefecture('23');
  await tap(t('common.next'));
  await tap(t('common.next'));
  await tap(t('common.next'));
  await tap(t('welcome.finish'));
}
