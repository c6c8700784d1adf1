import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import type { Shift } from '../../domain/schemas/shift';
import { useShiftProgress } from '../../hooks/useShiftProgress';
import { spacing } from '../../themes/tokens';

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
      <View style={styles.row}>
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
      </View>
      {hasProgress && (
        <ProgressBar value={doneCount} maximum={taskCount} label={label} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
