import { dayOf, TABLE_NAMES } from '@paintjar/core';
import type { ReactElement } from 'react';
import { useFamily } from '../../../hooks/useFamily';
import { deviceLocale, useTranslation } from '../../../i18n';
import { services } from '../../../services/appServices';
import { now } from '../../../stores/familyStore';
import { ListRow, useGuardedPress } from '../../ui';
import { RowSpinner } from '../settings/RowSpinner';
import { buildCsv, CSV_TABLES } from './buildCsv';
import { buildJson } from './buildJson';
import { readAllRows } from './readAllRows';

const FORMATS = {
  csv: { icon: 'grid', mimeType: 'text/csv' },
  json: { icon: 'archive', mimeType: 'application/json' },
} as const;

type ExportFormat = keyof typeof FORMATS;

async function shareExport(format: ExportFormat, timeZone: string): Promise<void> {
  const exportedAt = now();
  const text =
    format === 'csv'
      ? await buildCsv(await readAllRows(CSV_TABLES), deviceLocale())
      : buildJson(await readAllRows(TABLE_NAMES), exportedAt);
  await services().device.documents.share({
    name: `paintjar-${dayOf(exportedAt, timeZone)}.${format}`,
    mimeType: FORMATS[format].mimeType,
    text,
  });
}

export function ExportRow({ format }: { format: ExportFormat }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useFamily();
  const { press, busy } = useGuardedPress(() => shareExport(format, timeZone));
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
