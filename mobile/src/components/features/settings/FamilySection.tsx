import { useState, type ReactElement } from 'react';
import { useFamily } from '../../../hooks/useFamily';
import { useTranslation } from '../../../i18n';
import { ListRow } from '../../ui';
import { ChangePinSheet } from '../pin/ChangePinSheet';
import { getCurrencyName } from './currencyOptions';
import { CurrencySheet } from './CurrencySheet';
import { FamilyNameSheet } from './FamilyNameSheet';
import { SettingsSection } from './SettingsSection';
import { getTimeZoneCity } from './timeZoneOptions';
import { TimeZoneSheet } from './TimeZoneSheet';

export function FamilySection(): ReactElement {
  const { t } = useTranslation();
  const { name, currency, timeZone } = useFamily();
  const [openSheet, setOpenSheet] = useState<'name' | 'currency' | 'timeZone' | 'pin'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <SettingsSection title={t('settings.sections.family')}>
      <ListRow icon="home" title={t('settings.name.title')} detail={name} onPress={() => setOpenSheet('name')} />
      <ListRow
        icon="cash"
        title={t('settings.currency.title')}
        detail={`${getCurrencyName(currency)} (${currency})`}
        onPress={() => setOpenSheet('currency')}
      />
      <ListRow
        icon="earth"
        title={t('settings.timeZone.title')}
        detail={getTimeZoneCity(timeZone)}
        onPress={() => setOpenSheet('timeZone')}
      />
      <ListRow icon="lock-closed" title={t('settings.pin')} onPress={() => setOpenSheet('pin')} />
      {openSheet === 'name' && <FamilyNameSheet onClose={closeSheet} />}
      {openSheet === 'currency' && <CurrencySheet onClose={closeSheet} />}
      {openSheet === 'timeZone' && <TimeZoneSheet onClose={closeSheet} />}
      <ChangePinSheet open={openSheet === 'pin'} onClose={closeSheet} />
    </SettingsSection>
  );
}
