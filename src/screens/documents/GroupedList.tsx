import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppRefreshControl } from '../../components/AppRefreshControl';
import { ListGroupCell } from '../../components/ListGroupCell';
import { SectionTitle } from '../../components/SectionTitle';
import { useRefresh } from '../../hooks/useRefresh';
import { CARD_GAP, SCREEN_MARGIN, spacing } from '../../themes/tokens';
import { listSectionRows, type Section } from './section-rows';

interface GroupedListProps<Item> {
  sections: readonly Section<Item>[];
  getKey(item: Item): string;
  renderRow(item: Item): ReactElement;
  header?: ReactElement;
}

/** A virtualised list with a title and a card for each section. */
export function GroupedList<Item>({
  sections,
  getKey,
  renderRow,
  header,
}: GroupedListProps<Item>): ReactElement {
  const refresh = useRefresh();
  return (
    <FlashList
      data={listSectionRows(sections, getKey)}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={({ item: row }) =>
        row.type === 'title' ? (
          <View style={styles.spaced}>
            <SectionTitle title={row.title} />
          </View>
        ) : (
          <View style={row.isLast && styles.spaced}>
            <ListGroupCell isFirst={row.isFirst} isLast={row.isLast}>
              {renderRow(row.item)}
            </ListGroupCell>
          </View>
        )
      }
      ListHeaderComponent={header}
      ListHeaderComponentStyle={header && styles.spaced}
      // A new row must appear in view, not above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<AppRefreshControl {...refresh} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md },
  spaced: { paddingBottom: CARD_GAP },
});
