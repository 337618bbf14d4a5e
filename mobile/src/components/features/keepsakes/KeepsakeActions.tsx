import { dayOf, type Instant, type Painting, type Questline } from '@paintjar/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SCENE_ART } from '../../../../assets/paintings';
import { useFamily } from '../../../hooks/useFamily';
import { useMoney } from '../../../hooks/useMoney';
import { useLocalImage } from '../../../hooks/usePaintingSource';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { formatDay } from '../../../i18n/dates';
import { services } from '../../../services/appServices';
import { createWebpDataUri } from '../../../services/webpDataUri';
import { readHistory } from '../../../stores/familyStore';
import { ListRow } from '../../ui';
import { subjectName } from '../painting/paintingWords';
import { PendingStyleNotice } from '../studio/PendingStyleNotice';
import { renderCertificate } from './certificate';
import { renderColouringSheet } from './colouringSheet';
import { listSaverNames } from './saverNames';
import { SaveToPhotosButton } from './SaveToPhotosButton';

async function readDataUri(image: string | number): Promise<string> {
  return createWebpDataUri(await services().device.images.read(image));
}

export function KeepsakeActions({ questline }: { questline: Questline }): ReactElement | null {
  const painting: Painting | undefined = useTables('paintings').paintings[questline.paintingId];
  return painting ? <ActionList questline={questline} painting={painting} /> : null;
}

function ActionList({ questline, painting }: { questline: Questline; painting: Painting }): ReactElement {
  const { t } = useTranslation();
  const family = useFamily();
  const money = useMoney();
  const state = useTables('children');
  const image = useLocalImage(painting);
  const { title, completedAt } = questline;

  async function printColouringSheet(): Promise<void> {
    const { sketch, subjects } = SCENE_ART[painting.sceneId];
    const html = renderColouringSheet({
      title,
      targetAmount: money.format(questline.targetMinor),
      subjectNames: subjects.map((subject) => subjectName(painting.sceneId, subject)),
      sketchDataUri: await readDataUri(sketch),
    });
    await services().device.documents.print(html);
  }

  async function printCertificate(completionTime: Instant): Promise<void> {
    if (!image) return;
    const deposits = await readHistory('deposits', [questline.id]);
    const html = renderCertificate({
      title,
      saverNames: listSaverNames(questline, deposits, state, family.name),
      savedAmount: money.format(questline.savedMinor),
      completionDate: formatDay(dayOf(completionTime, family.timeZone), 'long'),
      paintingDataUri: await readDataUri(image),
    });
    await services().device.documents.print(html);
  }

  return (
    <View className="gap-2">
      <PendingStyleNotice painting={painting} />
      {completedAt !== null && (
        <>
          <SaveToPhotosButton painting={painting} />
          <ListRow
            icon="ribbon-outline"
            tone="gold"
            title={t('keepsakes.certificate.print')}
            detail={t('keepsakes.certificate.hint')}
            aria-label={t('keepsakes.certificate.print')}
            disabled={!image}
            onPress={() => printCertificate(completedAt)}
          />
        </>
      )}
      <ListRow
        icon="print-outline"
        title={t('keepsakes.sheet.print')}
        detail={t('keepsakes.sheet.hint')}
        aria-label={t('keepsakes.sheet.print')}
        onPress={printColouringSheet}
      />
    </View>
  );
}
