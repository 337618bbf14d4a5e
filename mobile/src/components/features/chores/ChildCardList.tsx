import { childrenOf, type Child } from '@paintjar/core';
import { FlashList } from '@shopify/flash-list';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTables } from '../../../hooks/useTables';
import { useIsWide } from '../../layout';
import { Avatar, Card, Text } from '../../ui';

export function ChildCard({
  child,
  detail,
  children,
}: PropsWithChildren<{ child: Child; detail: string }>): ReactElement {
  return (
    <Card role="group" aria-label={child.name} className="py-1">
      <View className="flex-row items-center gap-2.5 py-2.5">
        <Avatar name={child.name} colour={child.colour} size={30} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="strong" className="shrink font-bold">
            {child.name}
          </Text>
          <Text variant="caption" tone="soft" className="shrink">
            {detail}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

interface ChildCardListProps {
  renderCard: (child: Child) => ReactElement;
  header?: ReactNode;
  footer: ReactNode;
}

/** Lists one card for each child, in two columns on a tablet. */
export function ChildCardList({ renderCard, header, footer }: ChildCardListProps): ReactElement {
  const children = childrenOf(useTables('children'));
  const isWide = useIsWide();
  return (
    <View className="-mx-1.5 flex-1">
      <FlashList
        masonry
        numColumns={isWide && children.length > 1 ? 2 : 1}
        data={children}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <View className="px-1.5 pb-3">{renderCard(item)}</View>}
        ListHeaderComponent={header ? <View className="gap-3 px-1.5 pb-3">{header}</View> : null}
        ListFooterComponent={<View className="px-1.5 pb-6">{footer}</View>}
        // The default anchors the first card, which scrolls new rows in `header` out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
      />
    </View>
  );
}
