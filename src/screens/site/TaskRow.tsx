import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Checkbox } from '../../components/Checkbox';
import { Divider } from '../../components/Divider';
import type { Shift } from '../../domain/schemas/shift';
import type { Task } from '../../domain/schemas/site';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRunAction } from '../../hooks/useRunAction';
import { useTheme } from '../../hooks/useTheme';
import { selectDoneTaskIds } from '../../redux/site/site-selectors';
import { setTaskDone } from '../../redux/site/site-thunks';
import { radius, spacing } from '../../themes/tokens';

interface TaskRowProps {
  shift: Shift;
  task: Task;
  isLastInRoom: boolean;
  isReadOnly: boolean;
}

export function TaskRow({
  shift,
  task,
  isLastInRoom,
  isReadOnly,
}: TaskRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const runAction = useRunAction();
  const isDone = useAppSelector(state =>
    selectDoneTaskIds(state, shift).has(task.id),
  );

  return (
    <View
      style={[
        styles.row,
        isLastInRoom && styles.lastRow,
        { backgroundColor: colors.surface },
      ]}
    >
      <Divider />
      <Checkbox
        label={task.title}
        checked={isDone}
        isMutedWhenChecked
        disabled={isReadOnly}
        badge={
          task.isSpecialRequest
            ? { label: t('site.specialRequest'), tone: 'special', icon: Star }
            : undefined
        }
        onChange={isChecked =>
          runAction(setTaskDone(shift, task.id, isChecked))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  lastRow: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
