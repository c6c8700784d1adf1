import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { Company } from '../../domain/schemas/company';
import { clothColors } from '../../themes/cloth-colors';
import { CARD_GAP, spacing } from '../../themes/tokens';

/** Two cards fit a line, until a large font needs the whole width. */
const MIN_CARD_WIDTH = 132;
const CLOTH_PATH =
  'M7 1h26a6 6 0 0 1 6 6v20L27 39H7a6 6 0 0 1-6-6V7a6 6 0 0 1 6-6z';
const FOLD_PATH = 'M39 27h-8a4 4 0 0 0-4 4v8z';

export function ClothLegend({
  cloths,
}: {
  cloths: Company['clothColors'];
}): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.grid}>
      {cloths.map(({ colour, area }, index) => {
        const { fill, shade } = clothColors[colour];
        const name = t(`material.colors.${colour}`);
        return (
          <Card
            key={index}
            accessibilityLabel={`${name}, ${area}`}
            style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
          >
            <Svg width={40} height={40}>
              <Path
                d={CLOTH_PATH}
                fill={fill}
                stroke={shade}
                strokeLinejoin="round"
              />
              <Path d={FOLD_PATH} fill={shade} />
            </Svg>
            <View>
              <AppText weight="bold">{name}</AppText>
              <AppText variant="secondary" color="textMuted">
                {area}
              </AppText>
            </View>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  card: { flexGrow: 1, gap: spacing.sm },
});
