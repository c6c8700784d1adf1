import { useTranslation } from 'react-i18next';
import type { ChatThread } from '../../domain/schemas/chat';
import { useAccount } from '../../hooks/useAccount';

/** An office thread is stored under the employee's name, but the employee sees "Office". */
export function useThreadTitle(thread: ChatThread): string {
  const { t } = useTranslation();
  const { role } = useAccount();
  return thread.kind === 'office' && role !== 'office'
    ? t('common.tabs.office')
    : thread.title;
}
