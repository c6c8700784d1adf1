import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { SectionName } from '../domain/inbox';
import { selectQueryDocuments } from '../redux/cache/cache-selectors';
import { selectIsOnline } from '../redux/device/device-selectors';
import {
  getSectionCountQuery,
  getSectionQuery,
} from '../redux/office/inbox-queries';
import {
  buildInboxSection,
  type InboxSection,
  isSectionTruncated,
  type LoadedSection,
} from '../redux/office/inbox-sections';
import { isNetworkError } from '../services/backend/backend-error';
import { useAccount } from './useAccount';
import { useAppSelector } from './useAppSelector';
import { useNow } from './useNow';
import { useSubscriptions } from './useQuery';
import { useServices } from './useServices';

export type SectionNumbers = Partial<Record<SectionName, number>>;

const FIRST_PAGES: SectionNumbers = {};

/**
 * Counts `sections` on the server when their documents change, and once a minute, because a record
 * after the loaded pages reaches no listener. Without a connection the last counts stay.
 */
function useServerCounts(
  sections: readonly LoadedSection[],
  now: number,
): SectionNumbers {
  const { companyId } = useAccount();
  const { backend, logger } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [counts, setCounts] = useState<SectionNumbers>({});
  const contentKey = JSON.stringify(
    sections.map(({ name, documents }) => [
      name,
      documents.map(({ id }) => id),
    ]),
  );

  const requestCounts = useEffectEvent((isCurrent: () => boolean) => {
    for (const { name } of sections) {
      backend.countDocuments(getSectionCountQuery(companyId, name, now)).then(
        count => {
          if (isCurrent()) {
            setCounts(previous => ({ ...previous, [name]: count }));
          }
        },
        error => {
          if (isCurrent() && !isNetworkError(error)) {
            logger.logError(`Could not count the inbox section ${name}`, error);
          }
        },
      );
    }
  });

  useEffect(() => {
    let isCurrent = true;
    if (isOnline) {
      requestCounts(() => isCurrent);
    }
    return () => {
      isCurrent = false;
    };
  }, [contentKey, isOnline, now]);

  return counts;
}

/** Subscribes to the sections `names`. Both arguments must keep their identity between renders. */
export function useInboxSections(
  names: readonly SectionName[],
  pageCounts = FIRST_PAGES,
): InboxSection[] {
  const { companyId } = useAccount();
  const now = useNow();
  const queries = useMemo(
    () => names.map(name => getSectionQuery(companyId, name, pageCounts[name])),
    [companyId, names, pageCounts],
  );
  useSubscriptions(queries);
  const documentLists = useAppSelector(
    state => queries.map(query => selectQueryDocuments(state, query)),
    shallowEqual,
  );
  const sections = names.map((name, index) => ({
    name,
    documents: documentLists[index] ?? [],
    limit: queries[index]?.limit,
  }));
  const serverCounts = useServerCounts(
    sections.filter(section => isSectionTruncated(section, now)),
    now,
  );
  return sections.map(section =>
    buildInboxSection(section, serverCounts[section.name], now),
  );
}
