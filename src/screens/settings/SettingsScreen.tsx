import Bell from 'lucide-react-native/icons/bell';
import Languages from 'lucide-react-native/icons/languages';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LogOut from 'lucide-react-native/icons/log-out';
import Moon from 'lucide-react-native/icons/moon';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { OptionSheet } from '../../components/overlay/OptionSheet';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLanguage } from '../../hooks/useLanguage';
import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';
import { LANGUAGE_NAMES } from '../../i18n/language-names';
import { disableBiometrics } from '../../redux/session/pin-thunks';
import { settingsChanged } from '../../redux/settings/settings-slice';
import { spacing } from '../../themes/tokens';
import { useBiometric } from '../auth/useBiometric';
import { useEnableBiometric } from '../auth/useEnableBiometric';
import type { StackScreenProps } from '../routes';
import { LanguageSheet } from './LanguageSheet';
import { SignOutSheet } from './SignOutSheet';

const THEME_OPTIONS = [
  { value: 'system', icon: Smartphone },
  { value: 'light', icon: Sun },
  { value: 'dark', icon: Moon },
] as const;

export function SettingsScreen({
  navigation,
}: StackScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const { version, buildNumber } = useServices().appInfo;
  const language = useLanguage();
  const biometric = useBiometric();
  const enableBiometric = useEnableBiometric();
  const { theme, areRemindersEnabled } = useAppSelector(
    state => state.settings,
  );
  const isBiometricEnabled = useAppSelector(
    state => state.session.lock?.isBiometricEnabled ?? false,
  );
  const [openSheet, setOpenSheet] = useState<
    'language' | 'theme' | 'signOut' | null
  >(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <Screen title={t('settings.title')}>
      <ListGroup>
        <ListRow
          icon={Languages}
          title={t('settings.language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon={SunMoon}
          title={t('settings.theme.title')}
          value={t(`settings.theme.${theme}`)}
          onPress={() => setOpenSheet('theme')}
        />
        <SwitchRow
          icon={Bell}
          title={t('settings.reminders')}
          subtitle={t('settings.remindersHint')}
          value={areRemindersEnabled}
          onChange={isEnabled =>
            dispatch(settingsChanged({ areRemindersEnabled: isEnabled }))
          }
        />
      </ListGroup>
      <SectionTitle title={t('settings.security')} />
      <ListGroup>
        <ListRow
          icon={LockKeyhole}
          title={t('settings.changePin')}
          onPress={() => navigation.navigate('ChangePin')}
        />
        {biometric && (
          <SwitchRow
            icon={biometric.icon}
            title={biometric.label}
            value={isBiometricEnabled}
            onChange={isEnabled =>
              isEnabled
                ? enableBiometric(biometric)
                : runAction(disableBiometrics())
            }
          />
        )}
        <ListRow
          icon={ShieldCheck}
          title={t('settings.privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={LogOut}
          tone="danger"
          title={t('settings.signOut.action')}
          hasChevron={false}
          onPress={() => setOpenSheet('signOut')}
        />
      </ListGroup>
      <View style={styles.version}>
        <Logo size={spacing.xxxl} />
        <AppText variant="secondary" color="textMuted" align="center">
          {t('settings.version', { version, buildNumber })}
        </AppText>
      </View>
      <LanguageSheet visible={openSheet === 'language'} onClose={closeSheet} />
      <OptionSheet
        visible={openSheet === 'theme'}
        title={t('settings.theme.title')}
        options={THEME_OPTIONS.map(option => ({
          ...option,
          label: t(`settings.theme.${option.value}`),
        }))}
        selectedValue={theme}
        onSelect={value => dispatch(settingsChanged({ theme: value }))}
        onClose={closeSheet}
      />
      <SignOutSheet visible={openSheet === 'signOut'} onClose={closeSheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: {
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: 'auto',
    paddingTop: spacing.lg,
  },
});
