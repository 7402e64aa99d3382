const KEYWORD = '(cancell?ed|postponed)';
const SEPARATOR = String.raw`[\p{Pd}:([*]`;
const PUNCTUATION = String.raw`[^\p{L}\p{N}]*`;
const REASON = String.raw`( due to | because | ?${SEPARATOR} ?(?!from )\p{L}).*`;

const CANCELLATION_MARKERS = [
  // Such as "Cancelled - snow" or Outlook's "Canceled: Town Hall".
  new RegExp(String.raw`^${PUNCTUATION}${KEYWORD}\b(?! from)`, 'iu'),
  // Such as "Town Hall (postponed)" or "Town Hall - cancelled due to snow".
  new RegExp(`${SEPARATOR} ?${KEYWORD}(${PUNCTUATION}|${REASON})$`, 'iu'),
  // Without a separator, the word must be in capitals and not negated or conditional.
  / (CANCELL?ED|POSTPONED)!*$(?<!\b([Nn]ot|NOT|[Ii]f|IF) .*)/,
];

export function hasCancellationMarker(text: string): boolean {
  return CANCELLATION_MARKERS.some((marker) => marker.test(text));
}

export function removeCancellationMarker(text: string): string {
  return CANCELLATION_MARKERS.reduce((result, marker) => result.replace(marker, ''), text);
}
