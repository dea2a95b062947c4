import NativeDeadlineWidget from './specs/NativeDeadlineWidget';
import type {Widget} from './Widget';

export const phoneWidget: Widget = {
  write: snapshot =>
    NativeDeadlineWidget.writeSnapshot(JSON.stringify(snapshot)),
  clear: () => NativeDeadlineWidget.clearSnapshot(),
};
