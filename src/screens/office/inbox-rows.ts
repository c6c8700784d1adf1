import {
  type InboxRecord,
  isCountedSection,
  type SectionName,
} from '../../domain/inbox';
import type { InboxSection } from '../../redux/office/inbox-sections';

export type InboxRow = { key: string } & (
  | { type: 'title' | 'more'; sectionName: SectionName }
  | { type: 'record'; record: InboxRecord }
);

/** A section of undecided records needs no title while it is the only one with records. */
export function listInboxRows(sections: readonly InboxSection[]): InboxRow[] {
  const filledSections = sections.filter(
    ({ records, hasMore }) => records.length > 0 || hasMore,
  );
  return filledSections.flatMap(({ name, records, hasMore }) => {
    const rows: InboxRow[] = [];
    if (filledSections.length > 1 || !isCountedSection(name)) {
      rows.push({ type: 'title', key: `title/${name}`, sectionName: name });
    }
    for (const record of records) {
      rows.push({ type: 'record', key: `${name}/${record.id}`, record });
    }
    if (hasMore) {
      rows.push({ type: 'more', key: `more/${name}`, sectionName: name });
    }
    return rows;
  });
}
