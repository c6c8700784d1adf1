import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useReduceMotion } from '../hooks/useReduceMotion';
import { useTheme } from '../hooks/useTheme';
import { CARD_GAP, radius, spacing } from '../themes/tokens';
import { Card } from './Card';

const PULSE_DURATION_MS = 800;

/** Pulsing cards that stand in for a list while it loads. */
export function Skeleton({
  cardCount = 3,
}: {
  cardCount?: number;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const shouldReduceMotion = useReduceMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (shouldReduceMotion) {
      return undefined;
    }
    const steps = [0.5, 1].map(toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
        isInteraction: false,
      }),
    );
    const pulse = Animated.loop(Animated.sequence(steps));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, shouldReduceMotion]);

  const fill = { backgroundColor: colors.surfaceMuted };
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, { opacity }]}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <View style={[styles.line, styles.shortLine, fill]} />
          <View style={[styles.line, styles.longLine, fill]} />
          <View style={[styles.line, styles.mediumLine, fill]} />
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: CARD_GAP },
  line: { height: spacing.md, borderRadius: radius.full },
  shortLine: { width: '32%' },
  mediumLine: { width: '54%' },
  longLine: { width: '78%', height: spacing.lg },
});
