import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { countShiftsInState } from '../../domain/dispatch/day-overview';
import { useToday } from '../../hooks/useToday';
import type { ColorName } from '../../themes/colors';
import { spacing } from '../../themes/tokens';
import { useDayOverviews } from './useDayOverviews';

export function DaySummaryCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { overviews, status } = useDayOverviews(useToday());
  const isLoaded = status === 'loaded';
  const figures: { label: string; count: number; color: ColorName }[] = [
    {
      label: t('dispatch.states.working'),
      count:
        countShiftsInState(overviews, 'working') +
        countShiftsInState(overviews, 'on_break'),
      color: 'primary',
    },
    {
      label: t('dispatch.states.not_started'),
      count: countShiftsInState(overviews, 'not_started'),
      color: 'danger',
    },
    {
      label: t('dispatch.states.uncovered'),
      count: countShiftsInState(overviews, 'uncovered'),
      color: 'onWarningContainer',
    },
  ];
  const spokenFigures = isLoaded
    ? figures.map(({ label, count }) => `${label}: ${count}`)
    : [];

  return (
    <Card
      accessibilityLabel={[t('dispatch.shiftsToday'), ...spokenFigures].join(
        ', ',
      )}
      onPress={() => navigation.navigate('OfficeShifts')}
    >
      <View style={styles.figures}>
        {figures.map(({ label, count, color }) => (
          <View key={label} style={styles.figure}>
            <AppText variant="title" color={count > 0 ? color : 'textMuted'}>
              {isLoaded ? count : '–'}
            </AppText>
            <AppText variant="secondary" color="textMuted">
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <Divider />
      <View style={styles.link}>
        <AppText weight="medium">{t('dispatch.shiftsToday')}</AppText>
        <Icon icon={ChevronRight} color="textMuted" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1, maxWidth: '100%' },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
