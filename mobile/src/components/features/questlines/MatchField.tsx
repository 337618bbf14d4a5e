import { majorToMinor, matchMinor } from '@paintjar/core';
import type { ReactElement } from 'react';
import { useMoney } from '../../../hooks/useMoney';
import { useProGate } from '../../../hooks/useProGate';
import { useTranslation } from '../../../i18n';
import { Field, ProBadge, Stepper, SwitchRow } from '../../ui';

const DEFAULT_PERCENT = 50;
const PERCENT_STEP = 5;

interface MatchFieldProps {
  /** The match percentage; 0 is off. */
  value: number;
  onChange: (percent: number) => void;
}

export function MatchField({ value, onChange }: MatchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { currency, decimals, format } = useMoney();
  const { isAllowed, guard } = useProGate('matchBoosts');
  const isEnabled = value > 0;
  const exampleMinor = majorToMinor(decimals > 0 ? 10 : 1000, currency);

  return (
    <>
      <Field label={t('questlines.form.matchBoost')} counter={isAllowed ? undefined : <ProBadge />}>
        <SwitchRow
          title={t('questlines.form.matchSwitch')}
          detail={t(isEnabled && !isAllowed ? 'questlines.form.matchPaused' : 'questlines.form.matchDetail')}
          value={isEnabled}
          onChange={(isOn) => (isOn ? guard(() => onChange(DEFAULT_PERCENT)) : onChange(0))}
        />
      </Field>
      {isEnabled && isAllowed && (
        <Stepper
          label={t('questlines.form.matchPercent')}
          hint={t('questlines.form.matchExample', {
            amount: format(exampleMinor),
            match: format(matchMinor(exampleMinor, value)),
          })}
          value={value}
          onChange={onChange}
          min={PERCENT_STEP}
          max={100}
          step={PERCENT_STEP}
          format={(percent) => t('questlines.percent', { percent })}
        />
      )}
    </>
  );
}
