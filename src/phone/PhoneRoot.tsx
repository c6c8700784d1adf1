import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { App } from '../../App';
import { getPhoneAppInfo } from '../services/app-info/phone-app-info';
import { createPhoneLifecycle } from '../services/lifecycle/phone-lifecycle';
import { createPhoneLogger } from '../services/logger/phone-logger';
import type { Services } from '../services/services';
import { createPhoneSystemService } from '../services/system/phone-system-service';
import { startBackgroundSchedule } from './background-tasks';
import { StorageUnavailableScreen } from './StorageUnavailableScreen';

interface PhoneRootProps {
  loadServices(): Promise<Services>;
}

/** Renders nothing until the services exist, while the splash screen is still shown. */
export function PhoneRoot({
  loadServices,
}: PhoneRootProps): ReactElement | null {
  const [services, setServices] = useState<Services | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const load = useCallback(() => {
    loadServices().then(setServices, error => {
      const logger = createPhoneLogger();
      logger.logError('Creating the services failed.', error);
      createPhoneSystemService(logger).hideSplashScreen();
      setHasFailed(true);
    });
  }, [loadServices]);

  useEffect(() => {
    if (services) {
      return startBackgroundSchedule(services);
    }
    load();
    // iOS can launch the app in the background before the first unlock, when the Keychain is closed.
    return createPhoneLifecycle().onChange(state => {
      if (state === 'foreground') {
        load();
      }
    });
  }, [services, load]);

  if (services) {
    return <App services={services} />;
  }
  return hasFailed ? (
    <StorageUnavailableScreen
      languageCodes={getPhoneAppInfo().languageCodes}
      onRetry={load}
    />
  ) : null;
}
