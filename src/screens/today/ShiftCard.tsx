import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ImportantNote } from '../../components/work/ImportantNote';
import { MapButton } from '../../components/work/MapButton';
import { ShiftBadge } from '../../components/work/ShiftBadge';
import { StartButton } from '../../components/work/StartButton';
import { WrapRow } from '../../components/WrapRow';
import { isCancelled } from '../../domain/calendar/shift-plan';
import type { Shift } from '../../domain/schemas/shift';
import { getBerlinInterval } from '../../domain/time/berlin-time';
import { MINUTE_MS } from '../../domain/time/units';
import { useFormats } from '../../hooks/useFormats';
import { useDocument } from '../../hooks/useQuery';
import { spacing, TOUCH_TARGET } from '../../themes/tokens';

const COUNTDOWN_MINUTES = 60;

interface ShiftCardProps {
  shift: Shift;
  now: number;
  /** The counted minutes of the shift's entries; `null` if none is finished. */
  workedMinutes: number | null;
  /** The shift that the user is expected to start next. */
  isNext: boolean;
}

function ProgressBadge({
  shift,
  now,
  workedMinutes,
}: Omit<ShiftCardProps, 'isNext'>): ReactNode {
  const { t } = useTranslation();
  const { formatHours } = useFormats();
  if (workedMinutes !== null) {
    return (
      <Badge tone="primary" icon={Check} label={formatHours(workedMinutes)} />
    );
  }
  const minutes = (getBerlinInterval(shift).start - now) / MINUTE_MS;
  const isSoon =
    minutes > 0 && minutes <= COUNTDOWN_MINUTES && !isCancelled(shift);
  return (
    isSoon && (
      <Badge
        tone="primary"
        icon={Clock}
        label={t('today.startsIn', { minutes })}
      />
    )
  );
}

export function ShiftCard({
  shift,
  now,
  workedMinutes,
  isNext,
}: ShiftCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimeRange } = useFormats();
  const { document: site } = useDocument('sites', shift.siteId);
  const isActive = !isCancelled(shift);

  function openSite(): void {
    navigation.navigate('SiteDetail', {
      shiftId: shift.id,
      isReadOnly: !isActive,
    });
  }

  return (
    // The card holds other buttons, so screen readers reach the site through its name instead.
    <AppPressable
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={openSite}
    >
      <Card>
        <View style={styles.summary}>
          <WrapRow spread>
            <AppText weight="bold" color={isActive ? 'text' : 'textMuted'}>
              {formatTimeRange(shift)}
            </AppText>
            <WrapRow>
              <ShiftBadge shift={shift} />
              <ProgressBadge
                shift={shift}
                now={now}
                workedMinutes={workedMinutes}
              />
            </WrapRow>
          </WrapRow>
          <View style={styles.site}>
            <AppPressable style={styles.siteTexts} onPress={openSite}>
              <AppText variant="heading">
                {site?.name ?? t('today.unknownSite')}
              </AppText>
              {site && (
                <AppText variant="secondary" color="textMuted">
                  {site.address}
                </AppText>
              )}
            </AppPressable>
            {site && isActive && <MapButton site={site} />}
          </View>
        </View>
        {isActive && workedMinutes === null && <ImportantNote shift={shift} />}
        {isActive && <StartButton shift={shift} isMainAction={isNext} />}
        {isNext && (
          <Button
            label={t('reports.recordDamage')}
            icon={Camera}
            variant="text"
            style={styles.textButton}
            onPress={() =>
              navigation.navigate('ReportForm', {
                kind: 'damage',
                siteId: shift.siteId,
                shiftId: shift.id,
              })
            }
          />
        )}
      </Card>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  site: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  siteTexts: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  textButton: { marginVertical: -spacing.sm },
});
