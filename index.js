// Installs crypto.getRandomValues, which uuid and the password generator use.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';

import App from './App';
import {name as appName} from './app.json';
import {createNativeServices} from './src/native/createNativeServices';

const services = createNativeServices();

function NativeApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
