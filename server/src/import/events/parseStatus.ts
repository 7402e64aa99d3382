import { rejectField } from '../values/invalidRowError';
import { parseBoolean } from '../values/scalars';
import { hasCancellationMarker } from './cancellationMarkers';
import type { EventRow } from './event.types';

const PUBLIC_STATUS = /^(confirmed|tentative|scheduled|planned|active|open|published|public)$/i;
const PRIVATE_STATUS = /^(private|confidential|draft)$/i;

export function parseStatus({ values }: EventRow): 'public' | 'cancelled' | 'private' {
  const { status = 'public', siteName = '', hours = '' } = values;
  const hasMarker = [status, siteName, hours].some(hasCancellationMarker);
  if (hasMarker || parseBoolean('isCancelled', values.isCancelled)) {
    return 'cancelled';
  }
  if (PRIVATE_STATUS.test(status) || parseBoolean('isPrivate', values.isPrivate)) {
    return 'private';
  }
  return PUBLIC_STATUS.test(status)
    ? 'public'
    : rejectField('status', 'confirmed, cancelled, private or no value', status);
}
