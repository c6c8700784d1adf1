import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET } from '../themes/tokens';
import { regionFontScales } from '../themes/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  onBack?(): void;
}

/** Returns `undefined` for a tab, for the first screen of a stack and outside a navigator. */
function useStackBackHandler(): (() => void) | undefined {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const state = navigation?.getState();
  const isPushed =
    state?.type === 'stack' && state.routes[0]?.key !== route?.key;
  return isPushed ? () => navigation?.goBack() : undefined;
}

export function ScreenHeader({
  title,
  subtitle,
  action,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const stackBackHandler = useStackBackHandler();
  const handleBack = onBack ?? stackBackHandler;
  return (
    <View style={styles.header}>
      {handleBack && (
        <IconButton
          icon={ArrowLeft}
          label={t('common.back')}
          variant="surface"
          onPress={handleBack}
        />
      )}
      <View style={[styles.content, !handleBack && styles.wrappingContent]}>
        <View testID="screen-title" style={styles.texts}>
          <AppText
            role="heading"
            variant={handleBack ? 'heading' : 'title'}
            maxFontSizeMultiplier={regionFontScales.screenHeader}
            numberOfLines={3}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="secondary"
              color="textMuted"
              maxFontSizeMultiplier={regionFontScales.screenHeader}
              numberOfLines={2}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  wrappingContent: { flexWrap: 'wrap' },
  texts: { flexGrow: 1, flexShrink: 1 },
});
