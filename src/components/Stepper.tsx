import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing } from '../themes/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  /** Names the counted item for screen readers. */
  label: string;
  value: number;
  onChange(value: number): void;
  minimum?: number;
  maximum?: number;
  step?: number;
}

/** At zero it shows only the plus button. */
export function Stepper({
  label,
  value,
  onChange,
  minimum = 0,
  maximum = Infinity,
  step = 1,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isExpanded = value !== 0;
  return (
    <View
      style={[
        styles.stepper,
        isExpanded && { backgroundColor: colors.primaryContainer },
      ]}
    >
      {isExpanded && (
        <>
          <IconButton
            icon={Minus}
            label={t('common.decrease', { name: label })}
            variant="text"
            disabled={value <= minimum}
            onPress={() => onChange(Math.max(minimum, value - step))}
          />
          <AppText
            aria-live="polite"
            weight="bold"
            color="onPrimaryContainer"
            align="center"
            style={styles.value}
          >
            {value}
          </AppText>
        </>
      )}
      <IconButton
        icon={Plus}
        label={t('common.increase', { name: label })}
        variant={isExpanded ? 'text' : 'secondary'}
        disabled={value >= maximum}
        onPress={() => onChange(Math.min(maximum, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.full,
  },
  // The number overlaps the buttons' padding, which keeps their targets at 48 points in a narrow row.
  value: {
    flexShrink: 0,
    minWidth: spacing.xl,
    marginHorizontal: -spacing.sm,
    pointerEvents: 'none',
  },
});
