import { childrenOf, isPaused, type Child } from '@paintjar/core';
import { memo, useState, type ReactElement } from 'react';
import { useTables } from '../../../hooks/useTables';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../i18n';
import { submitOrWarn } from '../../../stores/submitOrWarn';
import { Avatar, Button, Card, ListRow, toast } from '../../ui';
import { canPayInterest } from '../allowance/settlePayments';
import { describeHoliday } from './describeHoliday';
import { HolidaySheet } from './HolidaySheet';

/** Opens `HolidaySheet`, and lists the current and planned holidays. */
export const HolidayCard = memo(function HolidayCard(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const children = childrenOf(useTables('children'));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function endHoliday({ id, name }: Child): Promise<void> {
    const { ok } = await submitOrWarn({ kind: 'pause.end', data: { childId: id, withInterest: canPayInterest() } });
    if (ok) toast({ message: t('chores.holiday.ended', { name }) });
  }

  return (
    <Card className="py-1">
      <ListRow
        plain
        icon="sunny"
        tone="gold"
        title={t('chores.holiday.title')}
        detail={t('chores.holiday.detail')}
        onPress={() => setIsSheetOpen(true)}
      />
      {children.map((child) => {
        const description = describeHoliday(child, today);
        if (description === null) return null;
        const hasStarted = isPaused(child, today);
        return (
          <ListRow
            key={child.id}
            plain
            leading={<Avatar name={child.name} colour={child.colour} size={36} />}
            title={child.name}
            detail={description}
            className="border-t"
            trailing={
              <Button
                variant="secondary"
                size="sm"
                label={t(hasStarted ? 'chores.holiday.end' : 'common.cancel')}
                aria-label={t(hasStarted ? 'chores.holiday.endFor' : 'chores.holiday.cancelFor', { name: child.name })}
                onPress={() => endHoliday(child)}
              />
            }
          />
        );
      })}
      {isSheetOpen && <HolidaySheet onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
});
