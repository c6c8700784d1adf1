import type { PushMessage } from '../../domain/push-message';
import type { Unsubscribe } from '../unsubscribe';

export interface PushService {
  /** Asks for permission and returns the token as `<channel>:<token>`. Rejects if there is none. */
  register(): Promise<string>;
  /** Stops pushes on the device itself, so that sign-out works offline. */
  unregister(): Promise<void>;
  /** A push arrived while the app was in the foreground. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** The user tapped a push. Also reports the push that started the app. */
  onOpen(listener: (message: PushMessage) => void): Unsubscribe;
}
