import type {BrowserServices} from '../browser/browserServices';
import {ClockCard} from './ClockCard';
import {NotificationsCard} from './NotificationsCard';
import {PhoneCard} from './PhoneCard';
import {SamplesCard} from './SamplesCard';
import {WidgetCard} from './WidgetCard';
import './panel.css';

export function Panel({services}: {services: BrowserServices}) {
  return (
    <aside className="panel" lang="en" aria-label="Preview controls">
      <header>
        <h1>Sumizumi preview</h1>
        <p>
          The real app, with the rest of the phone played by these controls.
        </p>
      </header>
      <div className="panel-columns">
        <div>
          <ClockCard {...services} />
          <PhoneCard {...services} />
          <NotificationsCard {...services} />
        </div>
        <div>
          <WidgetCard {...services} />
          <SamplesCard />
        </div>
      </div>
    </aside>
  );
}
