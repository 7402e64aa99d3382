/** The wordmark shows `accent` in red. */
export const WORDMARK = { base: 'Drop', accent: 'By' } as const;
export const APP_NAME = `${WORDMARK.base}${WORDMARK.accent}`;
export const TAGLINE_LINES: [string, string] = ['Drop by.', 'Give blood.'];
export const TAGLINE = TAGLINE_LINES.join(' ');
export const URL_SCHEME = 'dropby';
