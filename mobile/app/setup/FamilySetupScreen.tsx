import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ChildProfile } from '../../src/components/features/kids/ChildSheet';
import { NewPin } from '../../src/components/features/pin/NewPin';
import { resolveTimeZone } from '../../src/components/features/settings/timeZoneOptions';
import { ChildrenStep } from '../../src/components/features/setup/ChildrenStep';
import { FamilyStep, type FamilyDetails } from '../../src/components/features/setup/FamilyStep';
import { StepScreen } from '../../src/components/features/setup/StepScreen';
import { IconWell } from '../../src/components/ui';
import { useBackHandler } from '../../src/hooks/useBackHandler';
import { deviceCurrency, deviceTimeZone, useTranslation } from '../../src/i18n';
import { problemText } from '../../src/i18n/problemText';
import { submit } from '../../src/stores/familyStore';

function getDefaultDetails(): FamilyDetails {
  return { name: '', currency: deviceCurrency(), timeZone: resolveTimeZone(deviceTimeZone()) };
}

export function FamilySetupScreen(): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<'family' | 'pin' | 'children'>('family');
  const [details, setDetails] = useState(getDefaultDetails);
  const [pinHash, setPinHash] = useState('');
  const [profiles, setProfiles] = useState<ChildProfile[]>([]);
  const [error, setError] = useState<string>();
  const goBack = (): void => setStep(step === 'children' ? 'pin' : 'family');
  useBackHandler(goBack, step !== 'family');

  function saveDetails(submittedDetails: FamilyDetails): void {
    setDetails(submittedDetails);
    setStep(pinHash ? 'children' : 'pin');
  }

  function savePin(chosenPinHash: string): void {
    setPinHash(chosenPinHash);
    setStep('children');
  }

  async function createFamily(): Promise<void> {
    const result = await submit(
      { kind: 'family.create', data: { ...details, pinHash } },
      ...profiles.map((profile) => ({ kind: 'child.add' as const, data: profile })),
    );
    if (!result.ok) setError(problemText(result.problem));
  }

  if (step === 'family') return <FamilyStep initialDetails={details} onSubmit={saveDetails} />;
  if (step === 'pin') {
    return (
      <StepScreen
        stepNumber={2}
        picture={<IconWell icon="lock-closed" size="lg" />}
        title={t('setup.pin.title')}
        hint={t('setup.pin.hint')}
        onBack={goBack}
      >
        <View className="grow justify-center">
          <NewPin onChosen={savePin} />
        </View>
      </StepScreen>
    );
  }
  return (
    <ChildrenStep profiles={profiles} error={error} onChange={setProfiles} onSubmit={createFamily} onBack={goBack} />
  );
}
