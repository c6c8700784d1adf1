import { AppRegistry } from 'react-native';
import appManifest from '../../app.json';
import {
  createPhoneServices,
  type PhoneEnvironment,
} from '../services/phone-services';
import { registerBackgroundTasks } from './background-tasks';
import { PhoneRoot } from './PhoneRoot';
import { createServicesLoader } from './services-loader';

/** Called once by an entry file. */
export function registerPhoneApp(environment: PhoneEnvironment): void {
  const loadServices = createServicesLoader(() =>
    createPhoneServices(environment),
  );
  registerBackgroundTasks(loadServices);
  AppRegistry.registerComponent(appManifest.name, () => () => (
    <PhoneRoot loadServices={loadServices} />
  ));
}
