import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppRefreshControl } from '../../components/AppRefreshControl';
import { EmptyState } from '../../components/EmptyState';
import type { Shift } from '../../domain/schemas/shift';
import type { Room } from '../../domain/schemas/site';
import { useRefresh } from '../../hooks/useRefresh';
import { SCREEN_MARGIN, spacing } from '../../themes/tokens';
import type { ChecklistRow } from './checklist-rows';
import { RoomRow } from './RoomRow';
import { TaskRow } from './TaskRow';
import { useChecklistRows } from './useChecklistRows';

interface ChecklistProps {
  shift: Shift;
  rooms: readonly Room[];
  isReadOnly: boolean;
  header: ReactElement;
  footer: ReactElement;
}

/** Each row selects its own state, so a tick renders the list again only if it finishes or reopens a room. */
export function Checklist({
  shift,
  rooms,
  isReadOnly,
  header,
  footer,
}: ChecklistProps): ReactElement {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const list = useRef<FlashListRef<ChecklistRow>>(null);
  const { rows, toggleRoom } = useChecklistRows(shift, rooms, revealRoom);

  /** Without this, collapsing a room that begins above the screen would move the next room out of view. */
  function revealRoom(roomId: string): void {
    const topRow = rows[list.current?.getFirstVisibleIndex() ?? 0];
    if (topRow?.type === 'task' && topRow.room.id === roomId) {
      const index = rows.findIndex(row => row.room.id === roomId);
      void list.current?.scrollToIndex({ index, animated: false });
    }
  }

  // FlashList renders every mounted row again when `renderItem` changes.
  const renderRow = useCallback(
    ({ item }: { item: ChecklistRow }): ReactElement =>
      item.type === 'room' ? (
        <RoomRow
          shift={shift}
          room={item.room}
          isExpanded={item.isExpanded}
          onPress={() => toggleRoom(item.room.id)}
        />
      ) : (
        <TaskRow
          shift={shift}
          task={item.task}
          isLastInRoom={item.task === item.room.tasks.at(-1)}
          isReadOnly={isReadOnly}
        />
      ),
    [isReadOnly, shift, toggleRoom],
  );

  return (
    <FlashList
      ref={list}
      testID="checklist"
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={
        <EmptyState
          illustration="bucket"
          size="compact"
          title={t('site.empty.title')}
          message={t('site.empty.message')}
        />
      }
      refreshControl={<AppRefreshControl {...refresh} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xxl },
});
