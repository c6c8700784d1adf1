import { usePublishedDocuments } from './usePublishedDocuments';

/** Counts the unopened documents and the unconfirmed briefings. */
export function useNewDocumentCount(): number {
  return usePublishedDocuments().items.filter(({ readAt }) => readAt === null)
    .length;
}
