import type {
  MapDestination,
  SystemService,
} from '../../src/services/system/system-service';

export class FakeSystem implements SystemService {
  /** While `false`, the `open…` methods reject, as on a phone without a matching app. */
  canOpenApps = true;
  readonly openedMaps: MapDestination[] = [];
  readonly dialedNumbers: string[] = [];
  settingsOpenCount = 0;
  vibrationCount = 0;
  isSplashScreenVisible = true;

  async openSettings(): Promise<void> {
    this.assertCanOpen('settings');
    this.settingsOpenCount += 1;
  }

  async openMap(destination: MapDestination): Promise<void> {
    this.assertCanOpen('map');
    this.openedMaps.push(destination);
  }

  async openDialer(phoneNumber: string): Promise<void> {
    this.assertCanOpen('dialer');
    this.dialedNumbers.push(phoneNumber);
  }

  vibrate(): void {
    this.vibrationCount += 1;
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }

  private assertCanOpen(appName: string): void {
    if (!this.canOpenApps) {
      throw new Error(`No ${appName} app is installed`);
    }
  }
}
