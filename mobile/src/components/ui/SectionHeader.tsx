import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';
import type { Action } from './useGuardedPress';

interface SectionHeaderProps {
  title: string;
  action?: Action;
  className?: string;
}

export function SectionHeader({ title, action, className }: SectionHeaderProps): ReactElement {
  return (
    <View className={cn('mt-2 flex-row flex-wrap items-center justify-between gap-x-3', className)}>
      <Text role="heading" aria-level={2} variant="heading" className="shrink">
        {title}
      </Text>
      {action && <Button variant="ghost" size="sm" className="-my-2.5 -mr-2 px-2" {...action} />}
    </View>
  );
}
