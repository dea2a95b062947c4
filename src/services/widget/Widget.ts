import type {WidgetSnapshot} from '../../domain/widgetSnapshot';

export interface Widget {
  write(snapshot: WidgetSnapshot): Promise<void>;
  /** With no snapshot the widget says "No upcoming deadlines" by itself. */
  clear(): Promise<void>;
}
