import { useState, type ReactElement } from 'react';
import { useFamily } from '../../../hooks/useFamily';
import { useTranslation } from '../../../i18n';
import { problemText } from '../../../i18n/problemText';
import { submit } from '../../../stores/familyStore';
import { toast } from '../../ui';
import { SearchSheet } from './SearchSheet';
import { getTimeZoneCity, resolveTimeZone } from './timeZoneOptions';

export function TimeZoneSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const family = useFamily();
  const [error, setError] = useState<string>();

  async function changeTimeZone(timeZone: string): Promise<void> {
    if (timeZone === family.timeZone) return onClose();
    const result = await submit({ kind: 'family.edit', data: { timeZone: resolveTimeZone(timeZone) } });
    if (!result.ok) return setError(problemText(result.problem));
    toast({ message: t('settings.timeZone.changed', { city: getTimeZoneCity(timeZone) }) });
    onClose();
  }

  return (
    <SearchSheet field="timeZone" value={family.timeZone} error={error} onSelect={changeTimeZone} onClose={onClose} />
  );
}
