import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { setThemeChoice, themeChoices, useThemeChoice } from '../../../theme';
import { Card, ListRow, reportFailure, SegmentedControl } from '../../ui';

export function ThemeCard(): ReactElement {
  const { t } = useTranslation();
  const themeChoice = useThemeChoice();
  return (
    <Card className="rounded-2xl pt-1">
      <ListRow plain icon="contrast" tone="share" title={t('settings.theme.title')} />
      <SegmentedControl
        label={t('settings.theme.title')}
        options={themeChoices.map((choice) => ({ value: choice, label: t(`settings.theme.${choice}`) }))}
        value={themeChoice}
        onChange={(choice) => setThemeChoice(choice).catch(reportFailure)}
      />
    </Card>
  );
}
