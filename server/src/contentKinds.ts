export const CONTENT_KINDS = ['events', 'news', 'info'] as const;

export type ContentKind = (typeof CONTENT_KINDS)[number];
