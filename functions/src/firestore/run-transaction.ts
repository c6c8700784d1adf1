import type { Firestore, Transaction } from 'firebase-admin/firestore';

const MAX_ATTEMPT_COUNT = 5;

function isClosedTransactionError(error: unknown): boolean {
  return (
    error instanceof Error &&
    error.message.includes('Transaction is invalid or closed')
  );
}

/** Like `Firestore.runTransaction`, but also retries the one contention error that the SDK treats as final. */
export async function runTransaction<Result>(
  firestore: Firestore,
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await firestore.runTransaction(update);
    } catch (error) {
      if (attempt === MAX_ATTEMPT_COUNT || !isClosedTransactionError(error)) {
        throw error;
      }
    }
  }
}
