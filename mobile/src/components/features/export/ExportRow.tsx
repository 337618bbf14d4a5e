import { dayOf } from '@paintjar/core';
import type { ReactElement } from 'react';
import { deviceLocale, useTranslation } from '../../../i18n';
import { services } from '../../../services/appServices';
import { now } from '../../../stores/familyStore';
import { ListRow, useGuardedPress } from '../../ui';
import { RowSpinner } from '../settings/RowSpinner';
import { buildCsv } from './buildCsv';
import { buildJson } from './buildJson';
import { readAllRows } from './readAllRows';

const FORMATS = {
  csv: { icon: 'grid', mimeType: 'text/csv' },
  json: { icon: 'archive', mimeType: 'application/json' },
} as const;

type ExportFormat = keyof typeof FORMATS;

async function shareExport(format: ExportFormat): Promise<void> {
  const rows = await readAllRows();
  const exportedAt = now();
  await services().device.documents.share({
    name: `paintjar-${dayOf(exportedAt, rows.families[0].timeZone)}.${format}`,
    mimeType: FORMATS[format].mimeType,
    text: format === 'csv' ? buildCsv(rows, deviceLocale()) : buildJson(rows, exportedAt),
  });
}

export function ExportRow({ format }: { format: ExportFormat }): ReactElement {
  const { t } = useTranslation();
  const { press, busy } = useGuardedPress(() => shareExport(format));
  return (
    <ListRow
      icon={FORMATS[format].icon}
      tone="spend"
      title={t(`settings.export.${format}.title`)}
      detail={t(`settings.export.${format}.detail`)}
      aria-busy={busy}
      trailing={busy ? <RowSpinner /> : undefined}
      onPress={press}
    />
  );
}
