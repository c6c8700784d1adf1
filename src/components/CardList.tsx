import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRefresh } from '../hooks/useRefresh';
import { CARD_GAP, SCREEN_MARGIN, spacing } from '../themes/tokens';
import { AppRefreshControl } from './AppRefreshControl';

function CardGap(): ReactElement {
  return <View style={styles.gap} />;
}

/** A virtualised list with pull to refresh, for a `Screen` that is neither `scrollable` nor `padded`. */
export function CardList<Item>(props: FlashListProps<Item>): ReactElement {
  const refresh = useRefresh();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Otherwise the list would follow a card that a filter or a new state moves.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<AppRefreshControl {...refresh} />}
      ItemSeparatorComponent={CardGap}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: CARD_GAP },
  header: { gap: CARD_GAP, paddingBottom: CARD_GAP },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xxl },
});
