import {useSyncExternalStore} from 'react';
import {useWindowDimensions} from 'react-native';
import {App} from '../src/App';
import type {BrowserServices} from './browser/browserServices';
import {Panel} from './panel/Panel';

const WIDTH_FOR_PANEL = 860;

export function Preview({services}: {services: BrowserServices}) {
  const {system} = services;
  const {width} = useWindowDimensions();
  const android = useSyncExternalStore(
    system.onChange,
    () => system.pausesUnusedApps,
  );
  return (
    <>
      <main className="phone">
        {/* No phone changes its platform while the app runs, so it restarts. */}
        <App key={String(android)} services={services} />
      </main>
      {width >= WIDTH_FOR_PANEL && <Panel services={services} />}
    </>
  );
}
