import { randomUUID } from 'node:crypto';
import { getThreadPhotoKey } from '../../../src/domain/media-keys';
import {
  getOfficeThreadId,
  type Message,
  messageSchema,
} from '../../../src/domain/schemas/chat';
import { MINUTE_MS } from '../../../src/domain/time/units';
import { PEOPLE, type PersonKey } from '../content/people';
import type { MasterData } from '../master-data';
import {
  createRecordFields,
  getPastInstant,
  type Photo,
} from './record-fields';

type MessageSample = [
  senderKey: PersonKey,
  sentAt: number,
  text: string,
  imageName?: string,
];

/** Each thread's messages are in the order of `sentAt`. */
function getSamplesByThreadId({
  now,
  users,
  teamThreadId,
}: MasterData): Record<string, MessageSample[]> {
  const getRecentInstant = (minuteCount: number): number =>
    now - minuteCount * MINUTE_MS;
  return {
    [getOfficeThreadId(users.elif.userId)]: [
      [
        'elif',
        getPastInstant(now, 2, '15:42'),
        'Hallo Sabine, ich habe gerade Urlaub beantragt.',
      ],
      [
        'sabine',
        getPastInstant(now, 2, '16:10'),
        'Danke, ich schaue in den Plan und melde mich.',
      ],
      [
        'sabine',
        getPastInstant(now, 1, '05:40'),
        'Guten Morgen! Am Rheinufer ist diese Woche der Haupteingang zu.',
      ],
      [
        'elif',
        getPastInstant(now, 1, '05:44'),
        'Danke, ich gehe über den Hof.',
      ],
      [
        'elif',
        getPastInstant(now, 1, '08:12'),
        'Das ist die letzte Flasche.',
        'photo-last-bottle',
      ],
      ['sabine', getRecentInstant(12), 'Ich bringe morgen neue mit.'],
    ],
    [getOfficeThreadId(users.eleni.userId)]: [
      [
        'eleni',
        getRecentInstant(23),
        'Hallo, ich bin leider krank. Die Krankmeldung habe ich geschickt.',
      ],
    ],
    [getOfficeThreadId(users.marek.userId)]: [
      [
        'marek',
        getPastInstant(now, 1, '20:20'),
        'Die Kita hat ein neues Schloss. Wann bekomme ich den Schlüssel?',
      ],
    ],
    [teamThreadId]: [
      [
        'sabine',
        getPastInstant(now, 3, '11:05'),
        'Die neuen Arbeitsjacken sind da. Holt sie bitte im Büro ab.',
      ],
      ['arben', getPastInstant(now, 3, '11:32'), 'Gibt es auch XL?'],
      ['sabine', getPastInstant(now, 3, '11:36'), 'Ja, von S bis XXL.'],
      [
        'elif',
        getPastInstant(now, 3, '12:15'),
        'Super, ich komme nach der Schicht vorbei.',
      ],
      [
        'ivana',
        getPastInstant(now, 1, '20:50'),
        'Das Wartezimmer in der Praxis glänzt wieder.',
        'photo-floor-after',
      ],
      ['marek', getRecentInstant(95), 'Sieht toll aus, Ivana!'],
    ],
  };
}

export function createMessages(data: MasterData): {
  messages: Message[];
  photos: Photo[];
} {
  const messages: Message[] = [];
  const photos: Photo[] = [];
  for (const [threadId, samples] of Object.entries(
    getSamplesByThreadId(data),
  )) {
    for (const [senderKey, sentAt, text, imageName] of samples) {
      const { userId } = data.users[senderKey];
      const message = messageSchema.parse({
        ...createRecordFields(data, sentAt),
        threadId,
        senderId: userId,
        senderName: PEOPLE[senderKey].displayName,
        text,
        sentAt,
      });
      if (imageName) {
        message.photoPath = getThreadPhotoKey(
          { companyId: data.companyId, userId },
          threadId,
          `${randomUUID()}.png`,
        );
        photos.push({ key: message.photoPath, imageName, takenAt: sentAt });
      }
      messages.push(message);
    }
  }
  return { messages, photos };
}
