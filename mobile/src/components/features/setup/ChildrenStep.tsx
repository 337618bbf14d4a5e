import { LIMITS } from '@paintjar/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { EmptyArt } from '../../art';
import { Button, Notice, type PressHandler } from '../../ui';
import { ChildSheet, type ChildProfile } from '../kids/ChildSheet';
import { ChildProfileRow } from '../settings/ChildProfileRow';
import { StepScreen } from './StepScreen';

interface ChildrenStepProps {
  profiles: ChildProfile[];
  /** Why the family was not saved. */
  error?: string;
  onChange: (profiles: ChildProfile[]) => void;
  onSubmit: PressHandler;
  onBack: () => void;
}

export function ChildrenStep({ profiles, error, onChange, onSubmit, onBack }: ChildrenStepProps): ReactElement {
  const { t } = useTranslation();
  // `profiles.length` while a new child is being added, and -1 while the sheet is closed.
  const [editIndex, setEditIndex] = useState(-1);
  const editedProfile: ChildProfile | undefined = profiles[editIndex];
  const closeSheet = (): void => setEditIndex(-1);

  function saveProfile(profile: ChildProfile): void {
    onChange([...profiles.slice(0, editIndex), profile, ...profiles.slice(editIndex + 1)]);
    closeSheet();
  }

  function removeProfile(): void {
    onChange(profiles.filter((profile) => profile !== editedProfile));
    closeSheet();
  }

  return (
    <StepScreen
      stepNumber={3}
      picture={<EmptyArt subject="kids" size={148} />}
      title={t('setup.children.title')}
      hint={t('setup.children.hint')}
      onBack={onBack}
      footer={
        <>
          {!!error && <Notice tone="danger" message={error} />}
          <Button label={t('setup.start')} onPress={onSubmit} />
        </>
      }
    >
      <View className="gap-2">
        {profiles.map((profile, index) => (
          <ChildProfileRow key={index} profile={profile} onPress={() => setEditIndex(index)} />
        ))}
        {profiles.length < LIMITS.children && (
          <Button
            variant="secondary"
            icon="add"
            label={t('settings.children.add')}
            onPress={() => setEditIndex(profiles.length)}
          />
        )}
      </View>
      <ChildSheet
        visible={editIndex >= 0}
        child={editedProfile}
        takenColours={profiles.map(({ colour }) => colour)}
        onSave={saveProfile}
        onClose={closeSheet}
        onRemove={editedProfile && removeProfile}
      />
    </StepScreen>
  );
}
