import { type DocumentSnapshot, getFirestore } from 'firebase-admin/firestore';
import { createReader, parseSnapshot } from '../firestore/reader';
import { buildActiveOfficeUsersQuery } from '../firestore/server-queries';
import type { Notifier } from '../push/notify-users';

/** A sick note that the office has recorded itself is created as `approved`, and is not announced. */
export async function announceSickNote(
  snapshot: DocumentSnapshot | undefined,
  notify: Notifier,
): Promise<void> {
  const absence = parseSnapshot('absences', snapshot);
  if (absence?.type !== 'sick' || absence.status !== 'requested') {
    return;
  }
  const officeUsers = await createReader(getFirestore()).listDocuments(
    buildActiveOfficeUsersQuery(absence.companyId),
  );
  await notify(
    officeUsers
      .filter(user => user.id !== absence.userId)
      .map(user => ({
        type: 'sick_note',
        targetId: absence.id,
        recipientId: user.id,
      })),
  );
}
