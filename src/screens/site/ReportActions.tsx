import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { REPORT_KIND_APPEARANCES } from '../../components/report-appearance';
import type { Shift } from '../../domain/schemas/shift';
import { CARD_GAP } from '../../themes/tokens';
import type { StackParamList } from '../routes';
import { ActionTile } from './ActionTile';
import { useShiftReports } from './useShiftReports';

const SPECIAL_CLEANING_KINDS = ['before', 'after'] as const;

export function ReportActions({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reports = useShiftReports(shift.id);

  function openForm(kind: StackParamList['ReportForm']['kind']): void {
    navigation.navigate('ReportForm', {
      kind,
      siteId: shift.siteId,
      shiftId: shift.id,
    });
  }

  function renderPhotoTile(kind: 'before' | 'after'): ReactElement {
    const photoCount = reports
      .filter(report => report.kind === kind)
      .flatMap(report => report.photoPaths).length;
    const { icon, tone } =
      photoCount > 0
        ? { icon: Check, tone: 'primary' as const }
        : REPORT_KIND_APPEARANCES[kind];
    return (
      <ActionTile
        key={kind}
        icon={icon}
        tone={tone}
        label={t(`reports.kinds.${kind}`)}
        description={
          photoCount > 0
            ? t('sync.photoCount', { count: photoCount })
            : t('site.noPhotos')
        }
        onPress={() => openForm(kind)}
      />
    );
  }

  return (
    <View style={styles.grid}>
      {shift.isSpecialCleaning && SPECIAL_CLEANING_KINDS.map(renderPhotoTile)}
      <ActionTile
        {...REPORT_KIND_APPEARANCES.damage}
        label={t('reports.recordDamage')}
        onPress={() => openForm('damage')}
      />
      <ActionTile
        {...REPORT_KIND_APPEARANCES.defect}
        label={t('reports.reportIssue')}
        onPress={() => openForm('issue')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
});
