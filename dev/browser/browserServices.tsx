import {dayInJapan} from '../../src/domain/calendar/days';
import {asyncStorageRepository} from '../../src/services/repository/asyncStorageRepository';
import type {Services} from '../../src/services/Services';
import {followsRealTime, type PreviewSettings} from '../address';
import {createClock} from '../standIns/clock';
import {createScheduler} from '../standIns/scheduler';
import {createWidget} from '../standIns/widget';
import {browserFiles} from './browserFiles';
import {createBrowserSystem} from './browserSystem';
import {CssGradient} from './CssGradient';
import {InlinePicker} from './InlinePicker';

const TICK_MS = 1000;
const JAPAN_TIMEZONE_OFFSET = -9 * 60;

export function createBrowserServices(settings: PreviewSettings) {
  const clock = createClock(settings.now);
  setInterval(() => {
    if (followsRealTime()) {
      clock.set(Date.now());
    }
  }, TICK_MS);

  return {
    repository: asyncStorageRepository,
    scheduler: createScheduler(clock, settings.permitted),
    widget: createWidget(),
    files: browserFiles,
    clock,
    locale: {
      language: () => settings.language,
      isOnJapanTime: () =>
        new Date().getTimezoneOffset() === JAPAN_TIMEZONE_OFFSET,
    },
    system: createBrowserSystem(settings.android),
    datePicker: {
      kind: 'inline',
      View: props => (
        <InlinePicker {...props} today={dayInJapan(clock.now())} />
      ),
    },
    Gradient: CssGradient,
  } satisfies Services;
}

export type BrowserServices = ReturnType<typeof createBrowserServices>;
