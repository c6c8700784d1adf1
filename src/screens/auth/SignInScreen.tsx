import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Languages from 'lucide-react-native/icons/languages';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_NAMES } from '../../i18n/language-names';
import { selectIsOnline } from '../../redux/device/device-selectors';
import { sessionChanged } from '../../redux/session/session-slice';
import {
  iconSize,
  SHORT_WINDOW_HEIGHT,
  spacing,
  TOUCH_TARGET,
} from '../../themes/tokens';
import { LanguageSheet } from '../settings/LanguageSheet';
import { SignInForm } from './SignInForm';
import { UnsentTimes } from './UnsentTimes';

interface SignInScreenProps {
  /** Why a known user must sign in again. */
  reason?: 'passwordRequired' | 'forgotPin' | 'expired';
  onBack?(): void;
}

export function SignInScreen({
  reason,
  onBack,
}: SignInScreenProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const languageName = LANGUAGE_NAMES[useLanguage()];
  const isOnline = useAppSelector(selectIsOnline);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const { height } = useWindowDimensions();
  const hasLargeLogo = !reason && height >= SHORT_WINDOW_HEIGHT;
  useHardwareBack(onBack);

  return (
    <Screen contentStyle={styles.content}>
      <View style={styles.topBar}>
        {onBack && (
          <IconButton
            icon={ArrowLeft}
            label={t('common.back')}
            variant="surface"
            onPress={onBack}
          />
        )}
        {!onBack && !hasLargeLogo && <Logo size={TOUCH_TARGET} />}
        <Button
          label={languageName}
          accessibilityLabel={`${t('settings.language')}, ${languageName}`}
          icon={Languages}
          trailingIcon={ChevronDown}
          variant="surface"
          size="medium"
          onPress={() => setIsChoosingLanguage(true)}
          style={styles.languageButton}
        />
      </View>
      {hasLargeLogo && <Logo />}
      <View style={styles.introduction}>
        <AppText role="heading" variant="display">
          {t('auth.appName')}
        </AppText>
        {!reason && (
          <AppText color="textMuted">{t('auth.signIn.introduction')}</AppText>
        )}
      </View>
      {reason && (
        <Notice
          tone="warning"
          icon={LockKeyhole}
          message={t(`auth.signIn.reasons.${reason}`)}
        />
      )}
      {!isOnline && (
        <Notice
          icon={CloudOff}
          message={t('auth.signIn.needsNetwork')}
          action={
            reason === 'expired'
              ? {
                  label: t('auth.signIn.postpone'),
                  onPress: () =>
                    dispatch(sessionChanged({ isSignInPostponed: true })),
                }
              : undefined
          }
        />
      )}
      <SignInForm />
      <AppText variant="secondary" color="textMuted" align="center">
        {t('auth.signIn.help')}
      </AppText>
      {reason === 'expired' && <UnsentTimes />}
      <View style={styles.footnote}>
        <Icon icon={ShieldCheck} color="textMuted" size={iconSize.medium} />
        <AppText variant="secondary" color="textMuted">
          {t('auth.signIn.noTracking')}
        </AppText>
      </View>
      <LanguageSheet
        visible={isChoosingLanguage}
        onClose={() => setIsChoosingLanguage(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xxl, paddingTop: spacing.sm },
  topBar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  languageButton: { flexShrink: 1, marginLeft: 'auto' },
  introduction: { gap: spacing.xs, marginBottom: spacing.xs },
  footnote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: 'auto',
  },
});
