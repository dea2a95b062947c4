// First, because uuid needs the random bytes that Hermes lacks.
import 'react-native-get-random-values';
import {useState} from 'react';
import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {App} from './src/App';
import {createPhoneServices} from './src/services/phoneServices';
import {listenForTaps} from './src/services/scheduler/notifeeTaps';

function PhoneApp() {
  // Android can launch the app again, by another link, in the same process.
  const [services] = useState(createPhoneServices);
  return <App services={services} />;
}

listenForTaps();
AppRegistry.registerComponent(name, () => PhoneApp);
