import type {Clock} from './clock/Clock';
import type {DatePicker} from './datePicker/DatePicker';
import type {Files} from './files/Files';
import type {Gradient} from './gradient/Gradient';
import type {Locale} from './locale/Locale';
import type {Repository} from './repository/Repository';
import type {Scheduler} from './scheduler/Scheduler';
import type {System} from './system/System';
import type {Widget} from './widget/Widget';

/** Everything outside the app. Each entry point hands in its own. */
export interface Services {
  repository: Repository;
  scheduler: Scheduler;
  widget: Widget;
  files: Files;
  clock: Clock;
  locale: Locale;
  system: System;
  datePicker: DatePicker;
  Gradient: Gradient;
}
