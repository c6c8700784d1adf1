import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { clothColors } from '../../themes/cloth-colors';
import { CARD_GAP } from '../../themes/tokens';

const TILES = [
  { x: 0, y: 0, fill: clothColors.red.fill },
  { x: 21, y: 0, fill: clothColors.yellow.fill },
  { x: 0, y: 21, fill: clothColors.blue.fill },
  { x: 21, y: 21, fill: clothColors.green.fill },
];

export function HowWeWorkCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup style={styles.card}>
      <ListRow
        title={t('material.howWeWork.title')}
        titleWeight="bold"
        subtitle={t('material.howWeWork.subtitle')}
        leading={
          <View aria-hidden>
            <Svg width={40} height={40}>
              {TILES.map(tile => (
                <Rect key={tile.fill} {...tile} width={19} height={19} rx={6} />
              ))}
            </Svg>
          </View>
        }
        onPress={() => navigation.navigate('HowWeWork')}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: CARD_GAP },
});
