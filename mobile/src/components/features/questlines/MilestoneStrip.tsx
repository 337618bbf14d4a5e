import { dayOf, milestonesOf, type Instant, type Painting } from '@paintjar/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SCENE_ART, type SceneSubject } from '../../../../assets/paintings';
import { useFamily } from '../../../hooks/useFamily';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { formatDay } from '../../../i18n/dates';
import { Icon, SectionHeader, Text } from '../../ui';
import { subjectName } from '../painting/paintingWords';
import { SubjectCrop } from '../painting/SubjectCrop';

interface MilestoneTileProps {
  painting: Painting;
  subject: SceneSubject;
  reachedAt?: Instant | null;
}

function MilestoneTile({ painting, subject, reachedAt }: MilestoneTileProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useFamily();
  const { percent } = subject;
  const day = reachedAt ? dayOf(reachedAt, timeZone) : null;
  const label = day
    ? t('questlines.milestones.reached', {
        percent,
        subject: subjectName(painting.sceneId, subject),
        date: formatDay(day),
      })
    : t('questlines.milestones.locked', { percent });

  return (
    <View accessible role="img" aria-label={label} className="flex-1 items-center">
      {day ? (
        <SubjectCrop painting={painting} subject={subject} className="w-full rounded-tile" />
      ) : (
        <View className="aspect-square w-full items-center justify-center rounded-tile border border-dashed border-soft/40 bg-input">
          <Icon name={percent === 100 ? 'trophy-outline' : 'help'} tone="soft" size={26} />
        </View>
      )}
      <Text variant="strong" tone={day ? 'ink' : 'soft'} maxFontSizeMultiplier={1.4} className="mt-1.5">
        {t('questlines.percent', { percent })}
      </Text>
      {!!day && (
        <Text variant="caption" tone="soft" maxFontSizeMultiplier={1.4} className="text-center">
          {formatDay(day, 'short')}
        </Text>
      )}
    </View>
  );
}

export function MilestoneStrip({ painting }: { painting: Painting }): ReactElement {
  const { t } = useTranslation();
  const milestones = milestonesOf(useTables('milestones'), painting.questlineId);
  return (
    <View className="gap-3">
      <SectionHeader title={t('questlines.milestones.title')} />
      <View className="max-w-[600px] flex-row gap-2.5">
        {SCENE_ART[painting.sceneId].subjects.map((subject) => (
          <MilestoneTile
            key={subject.key}
            painting={painting}
            subject={subject}
            reachedAt={milestones.find(({ percent }) => percent === subject.percent)?.reachedAt}
          />
        ))}
      </View>
    </View>
  );
}
