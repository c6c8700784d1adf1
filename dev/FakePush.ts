import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import {
  pushMessageSchema,
  type PushMessage,
} from '../src/domain/push-message';
import type { PushService } from '../src/services/push/push-service';
import type { Unsubscribe } from '../src/services/unsubscribe';
import { Emitter } from './fakes/emitter';

const pushSchema = z.object({ message: pushMessageSchema, body: z.string() });
export type ReceivedPush = z.infer<typeof pushSchema>;

export interface FakePushOptions {
  functionsUrl: string;
  /** Identifies the device. Random unless given. */
  deviceId?: string;
  /** With `null`, pushes arrive only through `receivePending`. */
  pollIntervalMs?: number | null;
  isForeground?: () => boolean;
}

/** Receives what the dev functions entry sends, through its HTTP function `devPushFeed`. */
export class FakePush implements PushService {
  isPermissionGranted = true;
  isRegistered = false;
  readonly token: string;
  /** Every push that has reached the device, oldest first. */
  readonly received: ReceivedPush[] = [];
  private readonly options: Required<FakePushOptions>;
  private readonly messages = new Emitter<PushMessage>();
  private readonly openings = new Emitter<PushMessage>();
  private launchMessage: PushMessage | null = null;
  private pollTimer: ReturnType<typeof setInterval> | undefined;

  constructor(options: FakePushOptions) {
    this.options = {
      pollIntervalMs: 3000,
      isForeground: () => true,
      ...options,
      deviceId: options.deviceId ?? createUuid(),
    };
    this.token = `fcm:dev-${this.options.deviceId}`;
  }

  async register(): Promise<string> {
    if (!this.isPermissionGranted) {
      throw new Error('Notification permission is denied');
    }
    this.isRegistered = true;
    this.startPolling();
    return this.token;
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
    clearInterval(this.pollTimer);
  }

  onMessage(listener: (message: PushMessage) => void): Unsubscribe {
    return this.messages.subscribe(listener);
  }

  onOpen(listener: (message: PushMessage) => void): Unsubscribe {
    const unsubscribe = this.openings.subscribe(listener);
    const { launchMessage } = this;
    if (launchMessage) {
      this.launchMessage = null;
      void Promise.resolve().then(() => this.open(launchMessage));
    }
    return unsubscribe;
  }

  /** Delivers and returns the pushes that the server has sent since the last call. */
  async receivePending(): Promise<ReceivedPush[]> {
    const response = await fetch(
      `${this.options.functionsUrl}/devPushFeed?token=${encodeURIComponent(this.token)}`,
    );
    if (!response.ok) {
      throw new Error(`devPushFeed answered HTTP status ${response.status}`);
    }
    const pushes = z.array(pushSchema).parse(await response.json());
    if (!this.isRegistered) {
      return [];
    }
    pushes.forEach(({ message, body }) => this.deliver(message, body));
    return pushes;
  }

  /** Lets a push arrive. As on a phone, the app hears of it only in the foreground. */
  deliver(message: PushMessage, body = ''): void {
    this.received.push({ message, body });
    if (this.options.isForeground()) {
      this.messages.emit(message);
    }
  }

  /** Taps a push. If the app is not running, it gets `message` when it starts. */
  open(message: PushMessage): void {
    if (this.openings.hasListeners()) {
      this.openings.emit(message);
    } else {
      this.launchMessage = message;
    }
  }

  private startPolling(): void {
    clearInterval(this.pollTimer);
    if (this.options.pollIntervalMs === null) {
      return;
    }
    this.pollTimer = setInterval(() => {
      // A poll fails while the device is offline; the feed keeps its pushes for the next one.
      this.receivePending().catch(() => {});
    }, this.options.pollIntervalMs);
  }
}
