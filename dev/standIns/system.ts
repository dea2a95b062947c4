import {createLinkInbox} from '../../src/services/linkInbox';
import type {System} from '../../src/services/system/System';
import {createSignal} from './signal';

interface StandInSystem extends System {
  theme: Parameters<System['setTheme']>[0];
  openedUrls: readonly string[];
  settingsOpened: number;
  setPausesUnusedApps(pauses: boolean): void;
  foreground(): void;
  background(): void;
  /** Sent before the app listens, it is the link that launches the app. */
  link(link: string): void;
  /** Returns true if the app handled it. */
  pressBack(): boolean;
  onChange(listener: () => void): () => void;
}

export function createSystem(pausesUnusedApps = false): StandInSystem {
  const changed = createSignal();
  const foreground = createSignal();
  const background = createSignal();
  const links = createLinkInbox();
  const backListeners = new Set<() => boolean>();

  function update(fields: Partial<StandInSystem>) {
    Object.assign(system, fields);
    changed.emit();
  }

  const system: StandInSystem = {
    pausesUnusedApps,
    theme: 'system',
    openedUrls: [],
    settingsOpened: 0,
    onChange: changed.subscribe,
    setPausesUnusedApps: pauses => update({pausesUnusedApps: pauses}),
    async openAppSettings() {
      update({settingsOpened: system.settingsOpened + 1});
    },
    openUrl: async url => update({openedUrls: [...system.openedUrls, url]}),
    setTheme: theme => update({theme}),
    onForeground: foreground.subscribe,
    foreground: foreground.emit,
    onBackground: background.subscribe,
    background: background.emit,
    onLink: links.subscribe,
    link: links.deliver,
    onBackPress(listener) {
      backListeners.add(listener);
      return () => {
        backListeners.delete(listener);
      };
    },
    // Android asks the newest listener first.
    pressBack: () => [...backListeners].reverse().some(listener => listener()),
  };
  return system;
}
