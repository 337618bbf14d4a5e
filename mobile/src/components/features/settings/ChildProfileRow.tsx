import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { Avatar, ListRow } from '../../ui';
import type { ChildProfile } from '../kids/ChildSheet';

export function ChildProfileRow({ profile, onPress }: { profile: ChildProfile; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { name, colour, birthYear } = profile;
  return (
    <ListRow
      leading={<Avatar name={name} colour={colour} size={36} />}
      title={name}
      detail={birthYear === null ? undefined : t('settings.children.born', { birthYear })}
      onPress={onPress}
    />
  );
}
