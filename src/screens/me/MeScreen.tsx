import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Settings from 'lucide-react-native/icons/settings';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import type { BadgeProps } from '../../components/Badge';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useNewDocumentCount } from '../../hooks/useNewDocumentCount';
import { useOpenCoverRequests } from '../../hooks/useOpenCoverRequests';
import { useRefresh } from '../../hooks/useRefresh';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import {
  selectIsReportedSick,
  selectOpenVacationRequestCount,
} from '../../redux/absences/absence-selectors';
import {
  selectCompany,
  selectCurrentUser,
} from '../../redux/session/session-selectors';
import { spacing } from '../../themes/tokens';
import { UnsentSickNoteNotice } from '../absence/UnsentSickNoteNotice';
import { SummaryCards } from './SummaryCards';

function ProfileHeader(): ReactElement {
  const { username } = useAccount();
  const name = useAppSelector(selectCurrentUser)?.displayName ?? username;
  const company = useAppSelector(selectCompany);
  return (
    <View style={styles.profile}>
      <Avatar name={name} size="large" />
      <View style={styles.names}>
        <AppText role="heading" variant="title">
          {name}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {company?.name}
        </AppText>
      </View>
    </View>
  );
}

export function MeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appInfo } = useServices();
  const refreshProps = useRefresh();
  const today = useToday();
  const isReportedSick = useAppSelector(state =>
    selectIsReportedSick(state, today),
  );
  const vacationRequestCount = useAppSelector(selectOpenVacationRequestCount);
  const coverRequestCount = useOpenCoverRequests().length;
  const newDocumentCount = useNewDocumentCount();

  function createCountBadge(
    key: 'me.newBadge' | 'me.requestedBadge',
    tone: BadgeProps['tone'],
    count: number,
  ): BadgeProps | undefined {
    return count > 0 ? { label: t(key, { number: count }), tone } : undefined;
  }

  // The form opens directly, so that "sick today" takes two taps.
  function openSickNote(): void {
    if (isReportedSick) {
      navigation.navigate('Absences', { type: 'sick' });
    } else {
      navigation.navigate('AbsenceForm', { type: 'sick' });
    }
  }

  return (
    <Screen {...refreshProps}>
      <ProfileHeader />
      <UnsentSickNoteNotice />
      <SummaryCards />
      <ListGroup>
        <ListRow
          icon={Clock}
          tone="primary"
          title={t('timesheet.title')}
          onPress={() => navigation.navigate('Timesheet')}
        />
        <ListRow
          icon={TreePalm}
          tone="info"
          title={t('absence.titles.vacation')}
          badge={createCountBadge(
            'me.requestedBadge',
            'warning',
            vacationRequestCount,
          )}
          onPress={() => navigation.navigate('Absences', { type: 'vacation' })}
        />
        <ListRow
          icon={Thermometer}
          tone="danger"
          title={t('absence.titles.sick')}
          onPress={openSickNote}
        />
        <ListRow
          icon={Repeat2}
          tone="info"
          title={t('me.coverRequests')}
          badge={createCountBadge('me.newBadge', 'primary', coverRequestCount)}
          onPress={() => navigation.navigate('CoverRequests')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={FileText}
          tone="special"
          title={t('me.documents')}
          badge={createCountBadge('me.newBadge', 'primary', newDocumentCount)}
          onPress={() => navigation.navigate('Documents')}
        />
        <ListRow
          icon={Camera}
          tone="warning"
          title={t('me.reports')}
          onPress={() => navigation.navigate('MyReports')}
        />
        <ListRow
          icon={Settings}
          title={t('me.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </ListGroup>
      <AppText variant="caption" color="textMuted" align="center">
        {t('me.version', { version: appInfo.version })}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  names: { flex: 1 },
});
