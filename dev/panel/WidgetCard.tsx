import {useSyncExternalStore, type CSSProperties} from 'react';
import {dayInJapan, daysBetween} from '../../src/domain/calendar/days';
import {HOME_LINK, procedureLink} from '../../src/domain/links';
import type {WidgetSnapshot} from '../../src/domain/widgetSnapshot';
import type {BrowserServices} from '../browser/browserServices';
import {Card} from './Card';
import './widget.css';

const SIZES = {small: 'Small widget', medium: 'Medium widget'};
const WITHOUT_SNAPSHOT = {
  ja: '今後の期限はありません',
  en: 'No upcoming deadlines',
};

function Count({
  daysLeft,
  labels,
}: {
  daysLeft: number;
  labels: WidgetSnapshot['labels'];
}) {
  if (daysLeft === 0) {
    return (
      <span className="widget-count">
        <span className="widget-today">{labels.today}</span>
      </span>
    );
  }
  const count = Math.abs(daysLeft);
  const [one, many] =
    daysLeft < 0
      ? [labels.dayOverdue, labels.daysOverdue]
      : [labels.day, labels.days];
  return (
    <span className="widget-count">
      <span
        className="widget-number"
        style={{'--digits': String(count).length} as CSSProperties}>
        {count}
      </span>{' '}
      <span className="widget-unit">{count === 1 ? one : many}</span>
    </span>
  );
}

export function WidgetCard({widget, clock, locale, system}: BrowserServices) {
  const snapshot = useSyncExternalStore(widget.onChange, () => widget.snapshot);
  const today = useSyncExternalStore(clock.onChange, () =>
    dayInJapan(clock.now()),
  );
  const item = snapshot?.item;
  const overdue = item && item.dueDate < today;

  const face = item ? (
    <>
      <span className="widget-heading">
        {!overdue && snapshot.labels.heading}
      </span>
      <Count
        daysLeft={daysBetween(today, item.dueDate)}
        labels={snapshot.labels}
      />
      <span className="widget-details">
        <span className="widget-title">{item.title}</span>
        <span className="widget-due">{item.dueText}</span>
      </span>
    </>
  ) : (
    <span className="widget-empty">
      {snapshot?.labels.empty ?? WITHOUT_SNAPSHOT[locale.language()]}
    </span>
  );

  function open() {
    system.foreground();
    system.link(item ? procedureLink(item.procedureId) : HOME_LINK);
  }

  return (
    <Card title="Widget">
      {Object.entries(SIZES).map(([size, label]) => (
        <div key={size} role="group" aria-label={label}>
          <button
            className={`widget widget-${size}`}
            data-overdue={overdue}
            onClick={open}>
            {face}
          </button>
        </div>
      ))}
    </Card>
  );
}
