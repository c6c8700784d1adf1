import Database from 'lucide-react-native/icons/database';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { spacing } from '../../themes/tokens';

/** docs/privacy.md states the same facts in detail. Change both together. */
const TOPICS = [
  { key: 'workData', icon: Database, tone: 'primary' },
  { key: 'location', icon: MapPin, tone: 'primary' },
  { key: 'device', icon: Smartphone, tone: 'primary' },
  { key: 'signIn', icon: Globe, tone: 'info' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      <View style={styles.introduction}>
        <IconTile icon={ShieldCheck} tone="primary" size="large" />
        <AppText
          role="heading"
          variant="heading"
          align="center"
          style={styles.headline}
        >
          {t('privacy.headline')}
        </AppText>
        <AppText color="textMuted" align="center">
          {t('privacy.intro')}
        </AppText>
      </View>
      {TOPICS.map(({ key, icon, tone }) => (
        <Card key={key}>
          <View style={styles.topicHeader}>
            <IconTile icon={icon} tone={tone} />
            <View style={styles.topicTitles}>
              <AppText role="heading" weight="bold">
                {t(`privacy.${key}.title`)}
              </AppText>
              <AppText variant="secondary" weight="medium" color={tone}>
                {t(`privacy.${key}.badge`)}
              </AppText>
            </View>
          </View>
          <AppText color="textMuted">{t(`privacy.${key}.body`)}</AppText>
        </Card>
      ))}
      <Notice
        tone="neutral"
        icon={Scale}
        title={t('privacy.rights.title')}
        message={t('privacy.rights.body')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    gap: spacing.xs,
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  headline: { marginTop: spacing.sm },
  topicHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  topicTitles: { flex: 1 },
});
