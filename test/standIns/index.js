import {createClock} from '../../dev/standIns/clock';
import {createScheduler} from '../../dev/standIns/scheduler';
import {createSystem} from '../../dev/standIns/system';
import {createWidget} from '../../dev/standIns/widget';
import {createFiles} from './files';
import {createRepository} from './repository';
import {TextPicker} from './TextPicker';

/** In-memory services, each with extra fields by which a test drives it. */
export function createTestServices({
  now = '2027-01-07T08:00',
  language = 'en',
  stored = {},
  permitted = true,
  pausesUnusedApps = false,
  onJapanTime = true,
} = {}) {
  const clock = createClock(now);
  return {
    repository: createRepository(stored),
    scheduler: createScheduler(clock, permitted),
    widget: createWidget(),
    files: createFiles(),
    clock,
    locale: {language: () => language, isOnJapanTime: () => onJapanTime},
    system: createSystem(pausesUnusedApps),
    datePicker: {kind: 'inline', View: TextPicker},
    Gradient: () => null,
  };
}
