import {useId, useState, useSyncExternalStore} from 'react';
import {followsRealTime, writeAddress} from '../address';
import type {BrowserServices} from '../browser/browserServices';
import {formatJapanTime} from '../standIns/japanTime';
import {Card} from './Card';
import {Time} from './Time';

export function ClockCard({clock, scheduler}: BrowserServices) {
  const inputId = useId();
  const [typed, setTyped] = useState<string | null>(null);
  const now = useSyncExternalStore(clock.onChange, () =>
    formatJapanTime(clock.now()),
  );
  const running = useSyncExternalStore(clock.onChange, followsRealTime);
  const pending = useSyncExternalStore(
    scheduler.onChange,
    () => scheduler.pending,
  );
  const [next] = pending;

  function moveTo(time: string | null) {
    setTyped(null);
    writeAddress('now', time);
    clock.set(time ?? Date.now());
  }

  return (
    <Card title="Clock">
      <form
        onSubmit={event => {
          event.preventDefault();
          moveTo(typed ?? now);
        }}>
        <label htmlFor={inputId}>Date and time in Japan</label>
        <div className="panel-row">
          <input
            id={inputId}
            type="datetime-local"
            required
            min="2000-01-01T00:00"
            max="2099-12-31T23:59"
            value={typed ?? now}
            onChange={event => setTyped(event.target.value)}
          />
          <button type="submit">Set clock</button>
        </div>
      </form>
      <div className="panel-row">
        <button
          disabled={!next}
          onClick={next && (() => moveTo(formatJapanTime(next.at)))}>
          Jump to next reminder
        </button>
        <button disabled={running} onClick={() => moveTo(null)}>
          Use real time
        </button>
      </div>
      <p role="status">
        {next ? (
          <>
            {pending.length} scheduled, the next at <Time at={next.at} />.
          </>
        ) : (
          'Nothing is scheduled.'
        )}
      </p>
    </Card>
  );
}
