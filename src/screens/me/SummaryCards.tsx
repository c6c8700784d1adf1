import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { getMonth, getYear } from '../../domain/time/calendar-date';
import { useAccount } from '../../hooks/useAccount';
import { useFormats } from '../../hooks/useFormats';
import { useLanguage } from '../../hooks/useLanguage';
import { useTimesheet } from '../../hooks/useTimesheet';
import { useToday } from '../../hooks/useToday';
import { useVacationBalance } from '../../hooks/useVacationBalance';
import { CARD_GAP } from '../../themes/tokens';
import { getBalanceTexts } from '../absence/balance-texts';

/** Multiplied by the font scale, so that large text stacks the cards. */
const MIN_CARD_WIDTH = 130;

interface SummaryCardProps {
  title: string;
  /** `undefined` while the value is not on the device. */
  value?: string;
  caption?: string;
  onPress(): void;
}

function SummaryCard({
  title,
  value,
  caption,
  onPress,
}: SummaryCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      accessibilityLabel={[title, value, caption].filter(Boolean).join(' ')}
      onPress={onPress}
      style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
    >
      <AppText variant="secondary" color="textMuted">
        {title}
      </AppText>
      <AppText variant="title">{value ?? '–'}</AppText>
      <AppText variant="secondary" color="textMuted">
        {caption}
      </AppText>
    </Card>
  );
}

export function SummaryCards(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDuration, formatMonthName } = useFormats();
  const navigation = useNavigation();
  const account = useAccount();
  const month = getMonth(useToday());
  const year = getYear(month);
  const { timesheet, status } = useTimesheet(account, month);
  const balance = useVacationBalance(account, year);

  return (
    <View style={styles.row}>
      <SummaryCard
        title={formatMonthName(month)}
        value={timesheet ? formatDuration(timesheet.netMinutes) : undefined}
        caption={t(
          status === 'offline' ? 'common.offline.title' : 'me.hoursWorked',
        )}
        onPress={() => navigation.navigate('Timesheet')}
      />
      <SummaryCard
        title={t('absence.balance.title', { year })}
        {...(balance && getBalanceTexts(balance, t, language))}
        onPress={() => navigation.navigate('Absences', { type: 'vacation' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  card: { flexGrow: 1, flexShrink: 1, gap: 0 },
});
