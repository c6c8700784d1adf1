import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { useAccount } from '../../hooks/useAccount';
import { useLanguage } from '../../hooks/useLanguage';
import { useVacationBalance } from '../../hooks/useVacationBalance';
import { spacing } from '../../themes/tokens';
import { getBalanceTexts } from './balance-texts';

export function BalanceCard({ year }: { year: number }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const balance = useVacationBalance(useAccount(), year);
  if (!balance) {
    return null;
  }
  const { entitlement, requestedDayCount } = balance;
  const { value, caption } = getBalanceTexts(balance, t, language);
  return (
    <Card>
      <View accessible style={styles.days}>
        <AppText variant="display">{value}</AppText>
        <AppText color="textMuted">{caption}</AppText>
      </View>
      {entitlement && (
        <ProgressBar
          value={entitlement.remainingDayCount}
          maximum={entitlement.dayCount}
          label={t('absence.balance.title', { year })}
        />
      )}
      {requestedDayCount > 0 && (
        <AppText variant="secondary" color="textMuted">
          {t('absence.balance.requested', { number: requestedDayCount })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
