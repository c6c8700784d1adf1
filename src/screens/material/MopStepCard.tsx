import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { MediaImage } from '../../components/media/MediaImage';
import { getMopStepText } from '../../domain/mop-steps';
import type { MopStep } from '../../domain/schemas/company';
import { useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import { radius, spacing } from '../../themes/tokens';

const NUMBER_DIAMETER = 32;
const IMAGE_ASPECT_RATIO = 2;

export function MopStepCard({
  step,
  stepNumber,
}: {
  step: MopStep;
  stepNumber: number;
}): ReactElement {
  const { colors } = useTheme();
  const language = useLanguage();
  return (
    <Card>
      {step.imagePath ? (
        <MediaImage
          mediaKey={step.imagePath}
          placeholder="label"
          resizeMode="contain"
          style={styles.image}
        />
      ) : null}
      <View accessible style={styles.row}>
        <View
          style={[styles.number, { backgroundColor: colors.primaryContainer }]}
        >
          <AppText
            weight="bold"
            color="onPrimaryContainer"
            allowFontScaling={false}
          >
            {stepNumber}
          </AppText>
        </View>
        <AppText style={styles.text}>{getMopStepText(step, language)}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: IMAGE_ASPECT_RATIO, borderRadius: radius.input },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  number: {
    width: NUMBER_DIAMETER,
    height: NUMBER_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  text: { flex: 1, alignSelf: 'center' },
});
