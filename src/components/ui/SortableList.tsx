import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { recordUserInput } from '@/store/feedback';
import { sizes, spacing } from '@/theme';
import { moveItem } from '@/utils/collections';
import { playLightHaptic } from '@/utils/haptics';

import { Icon } from './Icon';
import { useScrollRef } from './ScrollContent';

interface SortableListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  getLabel: (item: Item) => string;
  /** Place `dragHandle` in the row. */
  renderItem: (item: Item, dragHandle: ReactNode, index: number) => ReactElement;
  onReorder: (reorderedItems: Item[], movedItem: Item, toIndex: number) => void;
}

/** A column that reorders by dragging or by accessibility actions. Use it in `ScrollContent`. */
export const SortableList = <Item,>(props: SortableListProps<Item>) => {
  const { items, getKey, getLabel, renderItem, onReorder } = props;
  const { t } = useTranslation();

  const handleMove = (fromIndex: number, toIndex: number) => {
    const item = items[fromIndex];
    if (item === undefined || fromIndex === toIndex || !(toIndex in items)) return;
    recordUserInput();
    onReorder(moveItem(items, fromIndex, toIndex), item, toIndex);
  };

  const renderHandle = (item: Item, index: number) => (
    <Sortable.Handle>
      <View
        accessible
        aria-label={t('reorder', { name: getLabel(item) })}
        accessibilityActions={[
          { name: 'moveUp', label: t('moveUp') },
          { name: 'moveDown', label: t('moveDown') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          handleMove(index, nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
        }
        style={styles.handle}
      >
        <Icon source={GripVertical} color="mutedText" />
      </View>
    </Sortable.Handle>
  );

  return (
    <Sortable.Grid
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderItem(item, renderHandle(item, index), index)}
      columns={1}
      rowGap={spacing.sm}
      customHandle
      overDrag="vertical"
      activeItemScale={1.02}
      dragActivationDelay={0}
      itemEntering={null}
      itemExiting={null}
      scrollableRef={useScrollRef()}
      onDragStart={playLightHaptic}
      onDragEnd={({ fromIndex, toIndex }) => handleMove(fromIndex, toIndex)}
    />
  );
};

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
