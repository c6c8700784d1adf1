import type { PushMessage } from '../../../src/domain/push-message';

export interface Push {
  /** `<channel>:<token>`, as stored in the user document. */
  token: string;
  message: PushMessage;
  /** A generic sentence in the recipient's language. */
  body: string;
}

export type PushResult = 'sent' | 'dead_token';

/** Rejects for a failure that says nothing about the token. */
export type PushSender = (push: Push) => Promise<PushResult>;
