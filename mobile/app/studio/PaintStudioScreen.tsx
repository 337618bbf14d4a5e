import { fields, isPresetStyle, questlinesOf, type Questline } from '@paintjar/core';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { EmptyArt } from '../../src/components/art';
import { presetName } from '../../src/components/features/painting/paintingWords';
import { StylePicker } from '../../src/components/features/painting/StylePicker';
import { CurrentStyleCard } from '../../src/components/features/studio/CurrentStyleCard';
import { DescriptionCard } from '../../src/components/features/studio/DescriptionCard';
import { PendingStyleNotice } from '../../src/components/features/studio/PendingStyleNotice';
import { PreviewSheet } from '../../src/components/features/studio/PreviewSheet';
import { StudioFooter } from '../../src/components/features/studio/StudioFooter';
import type { StylePreview } from '../../src/components/features/studio/stylePreview';
import { usePaintRequest } from '../../src/components/features/studio/usePaintRequest';
import { useRepaintQuota } from '../../src/components/features/studio/useRepaintQuota';
import { Columns } from '../../src/components/layout';
import { EmptyState, PickerField } from '../../src/components/ui';
import { useProGate } from '../../src/hooks/useProGate';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useTables } from '../../src/hooks/useTables';
import { useTranslation } from '../../src/i18n';
import { ParentScreen } from '../../src/navigation/ParentScreen';
import type { RouteProps } from '../../src/navigation/routes';
import { useDiscardGuard } from '../../src/navigation/useDiscardGuard';

const descriptionSchema = z.object({ description: fields.description });

interface StyleEditorProps {
  /** Not empty. */
  questlines: Questline[];
  initialQuestlineId?: string;
}

function StyleEditor({ questlines, initialQuestlineId }: StyleEditorProps): ReactElement {
  const { t } = useTranslation();
  const { paintings, paintStyles } = useTables('paintings', 'paintStyles');
  const { guard } = useProGate('customStyles');
  const quota = useRepaintQuota();
  const form = useSchemaForm(descriptionSchema, { description: '' });
  const [questlineId, setQuestlineId] = useState(initialQuestlineId ?? questlines[0].id);
  const [preview, setPreview] = useState<StylePreview | null>(null);
  const request = usePaintRequest(setPreview);
  useDiscardGuard(form.formState.isDirty);

  // Another device can delete the selected Questline.
  const questline = questlines.find(({ id }) => id === questlineId) ?? questlines[0];
  const painting = paintings[questline.paintingId];

  const paintPreview = form.handleSubmit(({ description }) => {
    Keyboard.dismiss();
    void request.startPainting(painting, description);
  });

  function getStyleName(styleId: string): string {
    return isPresetStyle(styleId) ? presetName(styleId) : paintStyles[styleId].name;
  }

  function previewExistingStyle(styleId: string): void {
    request.resetRequest();
    Keyboard.dismiss();
    setPreview({ questlineId: questline.id, sceneId: painting.sceneId, styleId, styleName: getStyleName(styleId) });
  }

  function closeAppliedPreview(): void {
    if (preview?.generated) form.reset();
    setPreview(null);
  }

  return (
    <ParentScreen
      title={t('nav.sections.PaintStudio')}
      footer={<StudioFooter request={request} quota={quota} onSubmit={() => guard(() => void paintPreview())} />}
    >
      <Columns>
        <>
          <PickerField
            label={t('studio.questline')}
            options={questlines.map(({ id, title }) => ({ value: id, label: title }))}
            value={questline.id}
            onChange={(selectedId) => {
              request.resetRequest();
              setQuestlineId(selectedId);
            }}
          />
          <CurrentStyleCard painting={painting} title={questline.title} styleName={getStyleName(painting.styleId)} />
          <PendingStyleNotice painting={painting} />
        </>
        <>
          <DescriptionCard control={form.control} request={request} repaintsLeft={quota?.repaintsLeft} />
          <StylePicker
            label={t('studio.presets')}
            sceneId={painting.sceneId}
            value={painting.styleId}
            keptStyleId={painting.styleId}
            onChange={previewExistingStyle}
          />
        </>
      </Columns>
      {preview?.questlineId === questline.id && (
        <PreviewSheet
          preview={preview}
          questline={questline}
          onApplied={closeAppliedPreview}
          onDiscard={() => setPreview(null)}
        />
      )}
    </ParentScreen>
  );
}

export function PaintStudioScreen({ navigation, route }: RouteProps<'PaintStudio'>): ReactElement {
  const { t } = useTranslation();
  const state = useTables('questlines');
  const initialQuestlineId = route.params?.questlineId;
  const questlines = [
    ...questlinesOf(state, 'active'),
    ...questlinesOf(state, 'completed').reverse(),
    ...questlinesOf(state, 'archived').filter(({ id }) => id === initialQuestlineId),
  ];
  if (questlines.length > 0) return <StyleEditor questlines={questlines} initialQuestlineId={initialQuestlineId} />;

  return (
    <ParentScreen title={t('nav.sections.PaintStudio')}>
      <EmptyState
        picture={<EmptyArt subject="goal" size={168} />}
        title={t('studio.empty.title')}
        hint={t('studio.empty.hint')}
        action={{ label: t('studio.empty.action'), onPress: () => navigation.navigate('QuestlineForm') }}
      />
    </ParentScreen>
  );
}
