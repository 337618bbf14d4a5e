import { dayOf } from '@paintjar/core';
import type { ReactElement } from 'react';
import { useFamily } from '../../../hooks/useFamily';
import { useTranslation } from '../../../i18n';
import { formatDay } from '../../../i18n/dates';
import { acknowledgePinReset, usePinStore } from '../../../stores/pinStore';
import { Notice } from '../../ui';

export function PinResetNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { pinResetAt, timeZone } = useFamily();
  const acknowledgedResetAt = usePinStore((state) => state.acknowledgedResetAt);
  if (pinResetAt === null || pinResetAt === acknowledgedResetAt) return null;
  return (
    <Notice
      tone="gold"
      icon="key"
      message={t('pin.wasReset', { date: formatDay(dayOf(pinResetAt, timeZone)) })}
      action={{ label: t('pin.acknowledge'), onPress: () => acknowledgePinReset(pinResetAt) }}
    />
  );
}
