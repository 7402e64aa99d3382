const MEETING_DETAILS = [
  // Google Meet in an invitation, between two delimiter lines, and in an export.
  /^-::~[:~]+-$[^]*^-::~[:~]+-$/m,
  /^Join with Google Meet: [^]*/m,
  // Microsoft Teams in a description, after a line of underscores, and in a location.
  /^_{20,}\s+Microsoft Teams[^]*/m,
  /(^|; ?)Microsoft Teams Meeting$/i,
];

/** Calendar tools add an online meeting to new events. Its link and passcode are not for donors. */
export function removeMeetingDetails(text: string): string {
  return MEETING_DETAILS.reduce((result, pattern) => result.replace(pattern, ''), text);
}
