import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { WrapRow } from '../../components/WrapRow';
import type { Shift } from '../../domain/schemas/shift';
import { useShiftProgress } from '../../hooks/useShiftProgress';

interface ProgressCardProps {
  shift: Shift;
  specialRequestCount: number;
  isReadOnly: boolean;
}

export function ProgressCard({
  shift,
  specialRequestCount,
  isReadOnly,
}: ProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const { doneCount, taskCount } = useShiftProgress(shift);
  // A shift that is only being looked up has no progress to show before its first tick.
  const hasProgress = !isReadOnly || doneCount > 0;
  const label = hasProgress
    ? t('site.progress', { done: doneCount, count: taskCount })
    : t('site.taskCount', { count: taskCount });

  return (
    <Card>
      <WrapRow spread>
        <AppText weight="bold">{label}</AppText>
        {doneCount === taskCount && (
          <Badge tone="primary" icon={Check} label={t('site.allDone')} />
        )}
        {doneCount < taskCount && specialRequestCount > 0 && (
          <Badge
            tone="special"
            icon={Star}
            label={t('site.specialRequestCount', {
              count: specialRequestCount,
            })}
          />
        )}
      </WrapRow>
      {hasProgress && (
        <ProgressBar value={doneCount} maximum={taskCount} label={label} />
      )}
    </Card>
  );
}
