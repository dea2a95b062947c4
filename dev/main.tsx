import {createRoot} from 'react-dom/client';
import {enableScreens} from 'react-native-screens';
import iconUrl from '../assets/icon.svg';
import {encodeHousehold} from '../src/domain/storage/encode';
import type {Services} from '../src/services/Services';
import {
  FRESH_INSTALL,
  readAddress,
  writeAddress,
  type SampleChoice,
} from './address';
import {createBrowserServices} from './browser/browserServices';
import {declarePalette} from './palette';
import {Preview} from './Preview';
import {sampleHousehold} from './samples';
import './page.css';

async function install(sample: SampleChoice, {repository, clock}: Services) {
  await repository.clear();
  if (sample !== FRESH_INSTALL) {
    await repository.save(
      encodeHousehold(sampleHousehold(sample, clock.now())),
    );
  }
  // Otherwise a reload would install it again, over later edits.
  writeAddress('sample', null);
}

// On by default on phones. Without it, hidden tabs stay reachable by keyboard.
enableScreens();
declarePalette();
document.getElementById('icon')?.setAttribute('href', iconUrl);
const root = createRoot(document.getElementById('root') as HTMLElement);

try {
  const settings = readAddress();
  const services = createBrowserServices(settings);
  document.documentElement.lang = settings.language;
  if (settings.sample) {
    await install(settings.sample, services);
  }
  // A phone has its fonts at once. Here, text would be invisible until they load.
  await Promise.all([...document.fonts].map(font => font.load()));
  root.render(<Preview services={services} />);
} catch (error) {
  root.render(
    <main className="start-failure" lang="en">
      <h1>The preview could not start</h1>
      <p role="alert">{(error as Error).message}</p>
      <a href="/">Open it with no settings</a>
    </main>,
  );
}
