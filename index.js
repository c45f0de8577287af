// These two imports install the globals that the app's libraries read while they load.
import { registerRootComponent } from 'expo';
import 'react-native-get-random-values';

import App from './App';
import { createPhoneServices } from './src/platform/phone/createPhoneServices';

const services = { ...createPhoneServices(), cloud: null };

registerRootComponent(() => <App services={services} />);
