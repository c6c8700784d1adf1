import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../domain/app-lock';
import { CONTROL_HEIGHT, spacing, TOUCH_TARGET } from '../../themes/tokens';
import { PinDots } from './PinDots';
import { PinError } from './PinError';
import { PinPad, type PinPadAction } from './PinPad';

/** Below this window height, the round keys would need scrolling. */
const MIN_REGULAR_HEIGHT = 780;
const MAX_REGULAR_FONT_SCALE = 1.3;

interface PinEntryProps {
  title: string;
  message?: string;
  error?: string;
  /** Submits at this length. Without it, the user chooses the length and presses Continue. */
  pinLength?: number;
  padAction?: PinPadAction;
  footer?: ReactNode;
  onBack?(): void;
  /** Must not reject. The digits are cleared once it has settled. */
  onSubmit(pin: string): Promise<void> | void;
}

export function PinEntry({
  title,
  message,
  error,
  pinLength,
  padAction,
  footer,
  onBack,
  onSubmit,
}: PinEntryProps): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const [pin, setPin] = useState('');
  const [isSubmitting, setIsSubmitting] = useState(false);
  const isCompact =
    height < MIN_REGULAR_HEIGHT || fontScale > MAX_REGULAR_FONT_SCALE;

  async function submitPin(completePin: string): Promise<void> {
    setIsSubmitting(true);
    await onSubmit(completePin);
    setPin('');
    setIsSubmitting(false);
  }

  function appendDigit(digit: string): void {
    const nextPin = (pin + digit).slice(0, MAX_PIN_LENGTH);
    setPin(nextPin);
    if (nextPin.length === pinLength) {
      void submitPin(nextPin);
    }
  }

  return (
    <Screen contentStyle={[styles.content, isCompact && styles.compactContent]}>
      <View style={styles.topBar}>
        <Logo size={isCompact ? TOUCH_TARGET : CONTROL_HEIGHT} />
        {onBack && (
          <IconButton
            icon={ArrowLeft}
            label={t('common.back')}
            variant="surface"
            onPress={onBack}
            style={styles.backButton}
          />
        )}
      </View>
      <View style={[styles.prompt, isCompact && styles.compactPrompt]}>
        <View style={styles.texts}>
          <AppText
            role="heading"
            variant={isCompact ? 'headline' : 'title'}
            align="center"
          >
            {title}
          </AppText>
          {message ? (
            <AppText color="textMuted" align="center">
              {message}
            </AppText>
          ) : null}
        </View>
        <PinDots
          dotCount={pinLength ?? Math.max(pin.length, MIN_PIN_LENGTH)}
          filledCount={pin.length}
        />
        <PinError message={error} />
      </View>
      <PinPad
        isCompact={isCompact}
        disabled={isSubmitting}
        action={padAction}
        onDigit={appendDigit}
        onDelete={() => setPin(pin.slice(0, -1))}
      />
      <View style={styles.footer}>
        {pinLength === undefined && (
          <Button
            label={t('auth.pin.continue')}
            disabled={pin.length < MIN_PIN_LENGTH}
            onPress={() => submitPin(pin)}
          />
        )}
        {footer}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm },
  compactContent: { gap: spacing.sm },
  topBar: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end' },
  backButton: { position: 'absolute', top: 0, left: 0 },
  prompt: { alignItems: 'center', gap: spacing.lg },
  compactPrompt: { gap: spacing.sm },
  texts: { alignSelf: 'stretch', gap: spacing.xs, paddingBottom: spacing.xs },
  footer: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    minHeight: CONTROL_HEIGHT,
  },
});
