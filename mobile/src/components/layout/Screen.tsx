import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../ui/Text';

const ROOM_FOR_ERROR = 56;

export interface ScreenProps extends PropsWithChildren {
  title?: string;
  /** The menu or Back button. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a FlashList. It keeps the gutter. */
  scroll?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  /** Keeps a form or a text to one readable column on a tablet. */
  narrow?: boolean;
  /** Classes for the content, which has a gutter of 16 and gaps of 12. */
  className?: string;
  /** A translucent colour drawn over the card colour, which then replaces the page colour. */
  tint?: string;
  testID?: string;
}

export function Screen({
  title,
  leading,
  actions,
  footer,
  scroll = true,
  scrollRef,
  narrow,
  className,
  tint,
  testID,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const column = cn('w-full self-center px-4', narrow ? 'max-w-[560px]' : 'max-w-[1040px]');
  const homeBar = { paddingBottom: footer ? 0 : insets.bottom };

  return (
    <View
      role="main"
      testID={testID}
      className={cn('flex-1', tint ? 'bg-card' : 'bg-page')}
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {!!tint && <View pointerEvents="none" className="absolute inset-0" style={{ backgroundColor: tint }} />}
      {!!(title || leading || actions) && (
        <View className={cn(column, 'min-h-14 flex-row items-center gap-1 py-1')}>
          {!!leading && <View className="-ml-2.5 min-w-1.5">{leading}</View>}
          <View className="flex-1">
            {!!title && (
              <Text role="heading" variant="title" numberOfLines={2}>
                {title}
              </Text>
            )}
          </View>
          {!!actions && <View className="-mr-1 flex-row items-center gap-1">{actions}</View>}
        </View>
      )}
      {scroll ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={(footer ? footerHeight : 0) + ROOM_FOR_ERROR}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          style={{ flex: 1 }}
          contentContainerStyle={{ flexGrow: 1, ...homeBar }}
        >
          <View className={cn(column, 'grow gap-3 pb-6 pt-1', className)}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className={cn(column, 'flex-1 gap-3 pt-1', className)} style={homeBar}>
          {children}
        </View>
      )}
      {!!footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className={cn('border-t border-line', tint ? 'bg-card' : 'bg-page')}
            style={{ paddingBottom: insets.bottom }}
          >
            <View
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              className={cn(column, 'max-w-[560px] gap-2 py-3')}
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
