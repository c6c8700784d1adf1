import { useNavigation } from '@react-navigation/native';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { CARD_GAP } from '../../themes/tokens';
import { ReportCard } from '../reports/ReportCard';
import { useShiftReports } from './useShiftReports';

export function SiteFooter({ shiftId }: { shiftId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reports = useShiftReports(shiftId);

  return (
    <View style={styles.footer}>
      <ListGroup>
        <ListRow
          icon={Palette}
          tone="primary"
          title={t('material.howWeWork.title')}
          subtitle={t('material.howWeWork.subtitle')}
          onPress={() => navigation.navigate('HowWeWork')}
        />
      </ListGroup>
      {reports.length > 0 && <SectionTitle title={t('site.shiftReports')} />}
      {reports.map(report => (
        <ReportCard key={report.id} report={report} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: CARD_GAP, paddingTop: CARD_GAP },
});
