import { childTotalMinor, JAR_KINDS, jarsOf } from '@paintjar/core';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useChildJars } from '../../../hooks/useChildJars';
import { useMoney } from '../../../hooks/useMoney';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { usePalette } from '../../../theme';
import { JarArt } from '../../art';
import { cn, Text } from '../../ui';

const HALF_FULL_MINOR = 1200;
/** The longest amounts, in characters, that fit a third of a small phone in the large and the small font. */
const MAX_LARGE_AMOUNT_LENGTH = 8;
const MAX_SMALL_AMOUNT_LENGTH = 10;
const STACKED_JAR_SIZE = 52;

/** A jar has no limit, so the first coins raise the pile most and it never quite reaches the lid. */
function fillOf(balanceMinor: number, totalMinor: number): number {
  return balanceMinor / (balanceMinor + Math.max(HALF_FULL_MINOR, totalMinor / 6));
}

interface JarRowProps {
  childId: string;
  /** The height of a jar. */
  size?: number;
}

/** A child's three jars side by side, or one above the other where the amounts would not fit. */
export function JarRow({ childId, size = 84 }: JarRowProps): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const money = useMoney();
  const { fontScale } = useWindowDimensions();
  const { children } = useTables('children');
  const tables = useChildJars(childId);
  if (!children[childId]) return null;

  const jars = jarsOf(tables, childId);
  const totalMinor = childTotalMinor(tables, childId);
  const amounts = JAR_KINDS.map((kind) => money.format(jars[kind].balanceMinor));
  const scaledLength = Math.max(...amounts.map((amount) => amount.length)) * fontScale;
  const isStacked = scaledLength > MAX_SMALL_AMOUNT_LENGTH;
  const hasSmallFont = !isStacked && scaledLength > MAX_LARGE_AMOUNT_LENGTH;
  return (
    <View className={isStacked ? 'gap-2' : 'flex-row'}>
      {JAR_KINDS.map((kind, index) => (
        <View
          key={kind}
          accessible
          role="img"
          aria-label={t('kids.jarBalance', { jar: t(`common.jars.${kind}`), amount: amounts[index] })}
          className={cn('items-center', isStacked ? 'flex-row gap-3' : 'flex-1 gap-1.5')}
        >
          <JarArt
            kind={kind}
            colour={palette[kind]}
            fill={fillOf(jars[kind].balanceMinor, totalMinor)}
            size={isStacked ? STACKED_JAR_SIZE : size}
          />
          <View className={isStacked ? 'flex-1' : 'items-center'}>
            <Text variant="caption" tone={kind} className="font-bold">
              {t(`common.jars.${kind}`)}
            </Text>
            <Text
              variant="heading"
              className={cn('font-extrabold tracking-[-0.4px]', hasSmallFont && 'text-[14px] leading-[20px]')}
            >
              {amounts[index]}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
