import type { TFunction } from 'i18next';
import { Duration } from 'luxon';

const KILOBYTE = 1000;
const MEGABYTE = 1000 * KILOBYTE;

export function formatDuration(durationMs: number): string {
  return Duration.fromObject({ seconds: Math.round(durationMs / 1000) }).toFormat('m:ss');
}

export function formatFileSize(sizeBytes: number, t: TFunction): string {
  return sizeBytes < MEGABYTE
    ? t('messages.size.kilobytes', { size: Math.ceil(sizeBytes / KILOBYTE) })
    : t('messages.size.megabytes', { size: Number((sizeBytes / MEGABYTE).toFixed(1)) });
}
