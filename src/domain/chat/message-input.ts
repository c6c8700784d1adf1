import { MAX_MESSAGE_LENGTH } from '../schemas/chat';

export interface MessageInput {
  text: string;
  photoPath: string | null;
}

/** Surrounding white space is not sent, and does not count. */
export function findMessageProblem({
  text,
  photoPath,
}: MessageInput): 'empty' | 'too_long' | null {
  const { length } = text.trim();
  if (length > MAX_MESSAGE_LENGTH) {
    return 'too_long';
  }
  return length === 0 && photoPath === null ? 'empty' : null;
}
