import {useSyncExternalStore} from 'react';
import type {BrowserServices} from '../browser/browserServices';
import {Card} from './Card';
import {Time} from './Time';

export function NotificationsCard({scheduler, system}: BrowserServices) {
  const shown = useSyncExternalStore(scheduler.onChange, () => scheduler.shown);
  const oldestFirst = shown.map(notice => (
    <li key={scheduler.delivered.indexOf(notice)}>
      <button
        onClick={() => {
          system.foreground();
          scheduler.tap(notice);
        }}>
        <strong>{notice.title}</strong>
        <Time at={notice.at} />
        <span>{notice.text}</span>
      </button>
    </li>
  ));

  return (
    <Card title="Delivered notifications">
      {shown.length === 0 ? (
        <p>
          None yet. Move the clock past a reminder, then click it here to tap
          it.
        </p>
      ) : (
        <ul className="notices">{oldestFirst.toReversed()}</ul>
      )}
    </Card>
  );
}
