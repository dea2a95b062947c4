import {phoneClock} from './clock/phoneClock';
import {createPhoneDatePicker} from './datePicker/phoneDatePicker';
import {phoneFiles} from './files/phoneFiles';
import {PhoneGradient} from './gradient/PhoneGradient';
import {phoneLocale} from './locale/phoneLocale';
import {asyncStorageRepository} from './repository/asyncStorageRepository';
import {notifeeScheduler} from './scheduler/notifeeScheduler';
import type {Services} from './Services';
import {createPhoneSystem} from './system/phoneSystem';
import {phoneWidget} from './widget/phoneWidget';

export const createPhoneServices = (): Services => ({
  repository: asyncStorageRepository,
  scheduler: notifeeScheduler,
  widget: phoneWidget,
  files: phoneFiles,
  clock: phoneClock,
  locale: phoneLocale,
  system: createPhoneSystem(),
  datePicker: createPhoneDatePicker(),
  Gradient: PhoneGradient,
});
