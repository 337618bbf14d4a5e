import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { deviceLocale, useTranslation, weekdayName } from '../../../i18n';
import { services } from '../../../services/appServices';
import {
  cancelReminder,
  loadReminder,
  scheduleReminder,
  useReminderStore,
  type ReminderSchedule,
} from '../../../stores/reminderStore';
import { Card, Notice, PickerField, reportFailure, SwitchRow, useGuardedPress, type Option } from '../../ui';

const DEFAULT_SCHEDULE: ReminderSchedule = { weekday: 6, hour: 10 };
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** The index of each option is its hour. */
function listHourOptions(): Option<number>[] {
  const format = new Intl.DateTimeFormat(deviceLocale(), { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' });
  return Array.from({ length: 24 }, (_, hour) => ({ value: hour, label: format.format(Date.UTC(2001, 0, 1, hour)) }));
}

export function ReminderCard(): ReactElement {
  const { t } = useTranslation();
  const schedule = useReminderStore();
  const [isDenied, setIsDenied] = useState(false);
  const hourOptions = useMemo(() => listHourOptions(), []);
  const { reminders, openSettings } = services().device;
  useEffect(() => void loadReminder().catch(reportFailure), []);

  const { press: toggleReminder } = useGuardedPress(async () => {
    if (schedule) return cancelReminder();
    const permission = await reminders.askPermission();
    setIsDenied(permission === 'denied');
    if (permission === 'granted') await scheduleReminder(DEFAULT_SCHEDULE);
  });

  return (
    <Card className="rounded-2xl py-1">
      <SwitchRow
        plain
        icon="notifications"
        tone="share"
        title={t('settings.reminder.title')}
        detail={
          schedule
            ? t('settings.reminder.on', {
                weekday: weekdayName(schedule.weekday),
                time: hourOptions[schedule.hour].label,
              })
            : t('settings.reminder.off')
        }
        value={schedule !== null}
        onChange={toggleReminder}
      />
      {schedule && (
        <View className="flex-row flex-wrap gap-3 pb-3 pt-1">
          <PickerField
            label={t('settings.reminder.weekday')}
            options={WEEKDAYS.map((weekday) => ({ value: weekday, label: weekdayName(weekday) }))}
            value={schedule.weekday}
            onChange={(weekday) => scheduleReminder({ ...schedule, weekday }).catch(reportFailure)}
            className="grow basis-36"
          />
          <PickerField
            label={t('settings.reminder.time')}
            options={hourOptions}
            value={schedule.hour}
            onChange={(hour) => scheduleReminder({ ...schedule, hour }).catch(reportFailure)}
            className="grow basis-36"
          />
        </View>
      )}
      {isDenied && (
        <Notice
          isAnnounced
          className="mb-3"
          icon="notifications-off"
          message={t('settings.reminder.denied')}
          action={{ label: t('common.openSettings'), onPress: openSettings }}
        />
      )}
    </Card>
  );
}
