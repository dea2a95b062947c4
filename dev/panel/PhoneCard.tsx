import {useId, useSyncExternalStore} from 'react';
import {writeAddress} from '../address';
import type {BrowserServices} from '../browser/browserServices';
import {Card} from './Card';
import './switch.css';

interface SwitchProps {
  label: string;
  hint: string;
  on: boolean;
  onChange(on: boolean): void;
}

function Switch({label, hint, on, onChange}: SwitchProps) {
  const id = useId();
  return (
    <div className="switch">
      <div>
        <label htmlFor={id}>{label}</label>
        <p id={`${id}-hint`}>{hint}</p>
      </div>
      <input
        id={id}
        type="checkbox"
        role="switch"
        aria-describedby={`${id}-hint`}
        checked={on}
        onChange={event => onChange(event.target.checked)}
      />
    </div>
  );
}

export function PhoneCard({scheduler, system}: BrowserServices) {
  const permitted = useSyncExternalStore(
    scheduler.onChange,
    () => scheduler.permitted,
  );
  const android = useSyncExternalStore(
    system.onChange,
    () => system.pausesUnusedApps,
  );
  const visits =
    useSyncExternalStore(scheduler.onChange, () => scheduler.settingsOpened) +
    useSyncExternalStore(system.onChange, () => system.settingsOpened);

  return (
    <Card title="Phone">
      <Switch
        label="Notification permission"
        hint="A change also returns to the app."
        on={permitted}
        onChange={on => {
          writeAddress('permission', on ? null : 'denied');
          scheduler.setPermitted(on);
          system.foreground();
        }}
      />
      <Switch
        label="Android"
        hint="Pauses apps that stay unopened."
        on={android}
        onChange={on => {
          writeAddress('platform', on ? 'android' : null);
          system.setPausesUnusedApps(on);
        }}
      />
      {visits > 0 && (
        <p role="status">
          The app opened the phone’s settings{' '}
          {visits === 1 ? 'once' : `${visits} times`}.
        </p>
      )}
    </Card>
  );
}
