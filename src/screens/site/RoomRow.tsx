import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { countDoneTasks } from '../../domain/checklist';
import type { Shift } from '../../domain/schemas/shift';
import type { Room } from '../../domain/schemas/site';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useTheme } from '../../hooks/useTheme';
import { selectDoneTaskIds } from '../../redux/site/site-selectors';
import { CARD_GAP, CONTROL_HEIGHT, radius, spacing } from '../../themes/tokens';

interface RoomRowProps {
  shift: Shift;
  room: Room;
  isExpanded: boolean;
  onPress(): void;
}

/** The top of a room's card. The rows of its tasks continue the card. */
export function RoomRow({
  shift,
  room,
  isExpanded,
  onPress,
}: RoomRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const doneCount = useAppSelector(state =>
    countDoneTasks(room.tasks, selectDoneTaskIds(state, shift)),
  );
  const taskCount = room.tasks.length;
  const isFinished = doneCount === taskCount;
  const progressLabel = isFinished
    ? t('common.done')
    : t('site.progress', { done: doneCount, count: taskCount });

  return (
    <View
      style={[
        styles.card,
        isExpanded && styles.expandedCard,
        { backgroundColor: colors.surface },
      ]}
    >
      <AppPressable
        aria-label={`${room.name}, ${progressLabel}`}
        aria-expanded={isExpanded}
        onPress={onPress}
        style={styles.row}
      >
        <View style={styles.content}>
          <AppText weight="bold">{room.name}</AppText>
          {isFinished ? (
            <Badge tone="primary" icon={Check} label={progressLabel} />
          ) : (
            <AppText variant="secondary" color="textMuted">
              {`${doneCount} / ${taskCount}`}
            </AppText>
          )}
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />
      </AppPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: CARD_GAP, borderRadius: radius.card },
  expandedCard: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
