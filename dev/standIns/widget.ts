import type {WidgetSnapshot} from '../../src/domain/widgetSnapshot';
import type {Widget} from '../../src/services/widget/Widget';
import {createSignal} from './signal';

interface StandInWidget extends Widget {
  snapshot: WidgetSnapshot | null;
  onChange(listener: () => void): () => void;
}

export function createWidget(): StandInWidget {
  const changed = createSignal();

  async function show(snapshot: WidgetSnapshot | null) {
    widget.snapshot = snapshot;
    changed.emit();
  }

  const widget: StandInWidget = {
    snapshot: null,
    onChange: changed.subscribe,
    write: show,
    clear: () => show(null),
  };
  return widget;
}
