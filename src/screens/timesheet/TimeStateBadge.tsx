import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { TIME_STATE_APPEARANCES, type TimeState } from './entry-appearance';

export function TimeStateBadge({ state }: { state: TimeState }): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      {...TIME_STATE_APPEARANCES[state]}
      label={t(`timesheet.status.${state}`)}
    />
  );
}
