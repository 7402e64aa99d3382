import type { DateCategory } from '@/src/domain/eventDates';
import type { Tone } from './palette';

interface MarkerAppearance {
  fill: string;
  glyphColor: string;
  width: number;
  /** The tone of the matching pill in rows and cards. */
  tone: Tone;
}

// No fill reaches 3:1 on every map surface, but one of the two outlines always does.
export const MARKER_INNER_OUTLINE = '#FFFFFF';
export const MARKER_OUTER_OUTLINE = '#111111';

/** The same in both themes. */
export const MARKER_APPEARANCES: Record<DateCategory, MarkerAppearance> = {
  today: { fill: '#DC1E1E', glyphColor: '#FFFFFF', width: 36, tone: 'accent' },
  week: { fill: '#F59E0B', glyphColor: '#111111', width: 32, tone: 'warning' },
  month: { fill: '#2F7CF6', glyphColor: '#FFFFFF', width: 32, tone: 'information' },
  later: { fill: '#80858C', glyphColor: '#FFFFFF', width: 28, tone: 'neutral' },
};
