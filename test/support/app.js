import {encodeHousehold} from '../../src/domain/storage/encode';
import {start} from '../../src/store/lifecycle';
import {saveEdit} from '../../src/store/saving';
import {createStore} from '../../src/store/store';
import {createTestServices} from '../standIns';

// The stand-ins wait only on promises, so one turn of the event loop ends all work.
const settle = () => new Promise(setImmediate);

/** The real store on in-memory services. Each action resolves once all is quiet. */
export async function launch(options) {
  const services = createTestServices(options);
  let store;
  let stop = () => {};
  const app = {
    ...services,
    state: () => store.getState(),
    household: () => app.state().storage.household,
    async run(thunk) {
      const result = await store.dispatch(thunk);
      await settle();
      return result;
    },
    save: edit => app.run(saveEdit(edit)),
    setTime(time) {
      services.clock.set(time);
      return settle();
    },
    foreground() {
      services.system.foreground();
      return settle();
    },
    close: () => stop(),
    async restart() {
      stop();
      store = createStore(services);
      stop = await app.run(start());
    },
  };
  await app.restart();
  return app;
}

export const launchWith = (home, options) =>
  launch({stored: encodeHousehold(home), ...options});

export const daysOf = notices => notices.map(({day}) => day);
