import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { getApiUrl } from './src/config/apiUrl';
import { createDeviceServices } from './src/device/createDeviceServices';

const services = createDeviceServices(getApiUrl());

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
