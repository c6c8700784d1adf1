import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../themes/tokens';
import { regionFontScales } from '../themes/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface PeriodSwitcherProps {
  /** Selects the buttons' accessibility labels. */
  period: 'day' | 'week' | 'month' | 'year';
  title: string;
  subtitle?: string;
  onPrevious(): void;
  onNext(): void;
  hasPrevious?: boolean;
  hasNext?: boolean;
}

export function PeriodSwitcher({
  period,
  title,
  subtitle,
  onPrevious,
  onNext,
  hasPrevious = true,
  hasNext = true,
}: PeriodSwitcherProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={t(`common.previous.${period}`)}
        variant="surface"
        disabled={!hasPrevious}
        onPress={onPrevious}
      />
      <View testID="screen-title" aria-live="polite" style={styles.texts}>
        <AppText
          role="heading"
          weight="bold"
          align="center"
          maxFontSizeMultiplier={regionFontScales.screenHeader}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="secondary"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={regionFontScales.screenHeader}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <IconButton
        icon={ChevronRight}
        label={t(`common.next.${period}`)}
        variant="surface"
        disabled={!hasNext}
        onPress={onNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
