import type { Services } from '../../../src/services/services';
import type { EmulatorAddresses } from '../../emulators';
import {
  NETWORK_PATH,
  type NetworkRequest,
  networkResponseSchema,
} from '../network-protocol';
import type { PreviewApi } from '../preview-api';
import {
  type PreviewSettings,
  previewSettingsSchema,
  SETTINGS_KEY,
} from '../preview-settings';
import { type BrowserDevice, createBrowserDevice } from './browser-device';

async function configureNetwork(
  request: NetworkRequest,
): Promise<EmulatorAddresses> {
  const response = await fetch(NETWORK_PATH, {
    method: 'POST',
    body: JSON.stringify(request),
  });
  return networkResponseSchema.parse(await response.json());
}

function applySettings(device: BrowserDevice, settings: PreviewSettings): void {
  localStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
  device.clock.setNow(Date.now() + settings.clockOffsetMs);
  device.location.position = settings.position;
  device.location.isPermissionGranted = settings.isLocationGranted;
  device.biometrics.availableType = settings.biometricType;
  device.biometrics.isUserRecognized = settings.isUserRecognized;
  device.camera.status = settings.cameraStatus;
  device.storage.isDiskFull = settings.isDiskFull;
  device.files.isDiskFull = settings.isDiskFull;
  device.push.isPermissionGranted = settings.isPushGranted;
  for (const gate of [device.media.uploadGate, device.media.downloadGate]) {
    if (settings.isMediaStalled) {
      gate.close();
    } else {
      gate.open();
    }
  }
  device.connectivity.setOnline(settings.networkMode !== 'offline');
  device.lifecycle.setState(
    settings.isForeground ? 'foreground' : 'background',
  );
}

/** Builds the services from the stored settings, and the API that changes them. */
export async function startDevice(): Promise<{
  services: Services;
  api: PreviewApi;
}> {
  let settings = previewSettingsSchema.parse({
    ...JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? '{}'),
    isForeground: true,
  });
  const device = await createBrowserDevice(
    settings,
    await configureNetwork(settings),
  );
  applySettings(device, settings);

  const api: PreviewApi = {
    getState: async () => ({
      now: device.clock.getNow(),
      settings,
      liveTimer: device.liveTimer.content,
      pushes: device.push.received,
      reminders: device.reminders.scheduled,
      openedMaps: device.system.openedMaps,
      dialedNumbers: device.system.dialedNumbers,
    }),
    async updateSettings(changes) {
      settings = previewSettingsSchema.parse({ ...settings, ...changes });
      await configureNetwork(settings);
      applySettings(device, settings);
    },
    advanceClock(durationMs) {
      device.clock.advance(durationMs);
      return api.updateSettings({
        clockOffsetMs: settings.clockOffsetMs + durationMs,
      });
    },
    receivePendingPushes: () => device.push.receivePending(),
    deliverPush: async message => device.push.deliver(message),
    async openPush(message) {
      await api.updateSettings({ isForeground: true });
      device.push.open(message);
    },
    emitLiveTimerEvent: async event => device.liveTimer.emitEvent(event),
  };
  return { services: device, api };
}
