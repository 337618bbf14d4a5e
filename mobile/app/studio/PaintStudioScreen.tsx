import { fields, questlinesOf, type Questline } from '@paintjar/core';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { EmptyArt } from '../../src/components/art';
import { StylePicker } from '../../src/components/features/painting/StylePicker';
import { DescriptionCard, isDescriptionError } from '../../src/components/features/studio/DescriptionCard';
import { PendingStyleNotice } from '../../src/components/features/studio/PendingStyleNotice';
import { PreviewSheet } from '../../src/components/features/studio/PreviewSheet';
import { QuestlinePicker } from '../../src/components/features/studio/QuestlinePicker';
import { StudioFooter } from '../../src/components/features/studio/StudioFooter';
import { getStyleName } from '../../src/components/features/studio/styleName';
import type { StylePreview } from '../../src/components/features/studio/stylePreview';
import { usePaintRequest } from '../../src/components/features/studio/usePaintRequest';
import { useRepaintQuota } from '../../src/components/features/studio/useRepaintQuota';
import { Columns } from '../../src/components/layout';
import { EmptyState } from '../../src/components/ui';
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
  const state = useTables('paintings', 'paintStyles');
  const { guard } = useProGate('customStyles');
  const quota = useRepaintQuota();
  const form = useSchemaForm(descriptionSchema, { description: '' });
  const [questlineId, setQuestlineId] = useState(initialQuestlineId ?? questlines[0].id);
  const [preview, setPreview] = useState<StylePreview | null>(null);
  const request = usePaintRequest(setPreview);
  useDiscardGuard(form.formState.isDirty);
  useEffect(() => {
    // Focusing scrolls the field and its error into view.
    if (isDescriptionError(request.errorCode)) form.setFocus('description');
  }, [form, request.errorCode]);

  // Another device can delete the selected Questline.
  const questline = questlines.find(({ id }) => id === questlineId) ?? questlines[0];
  const painting = state.paintings[questline.paintingId];

  const paintPreview = form.handleSubmit(({ description }) => {
    Keyboard.dismiss();
    void request.startPainting(painting, description);
  });

  function previewExistingStyle(styleId: string): void {
    request.resetRequest();
    Keyboard.dismiss();
    const styleName = getStyleName(state, styleId);
    setPreview({ questlineId: questline.id, sceneId: painting.sceneId, styleId, styleName });
  }

  function closeAppliedPreview(): void {
    // Text that was edited while the preview was painting stays in the field.
    if (preview?.generated?.description === form.getValues('description').trim()) form.reset();
    setPreview(null);
  }

  return (
    <ParentScreen
      title={t('nav.sections.PaintStudio')}
      footer={<StudioFooter request={request} quota={quota} onSubmit={() => guard(() => void paintPreview())} />}
    >
      <Columns>
        <>
          <QuestlinePicker
            questlines={questlines}
            value={questline}
            onChange={(selectedId) => {
              request.resetRequest();
              setQuestlineId(selectedId);
            }}
          />
          <PendingStyleNotice painting={painting} />
        </>
        <DescriptionCard control={form.control} request={request} repaintsLeft={quota?.repaintsLeft} />
      </Columns>
      <StylePicker
        label={t('studio.presets')}
        sceneId={painting.sceneId}
        value={painting.styleId}
        keptStyleId={painting.styleId}
        onChange={previewExistingStyle}
      />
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
