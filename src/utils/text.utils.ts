/** Returns "1 day" or "3 days". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Never splits a surrogate pair, which native storage would corrupt when it encodes UTF-8. */
export function splitText(text: string, maximumLength: number): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    let endIndex = startIndex + maximumLength;
    if ((text.codePointAt(endIndex - 1) ?? 0) > 0xffff) {
      endIndex -= 1;
    }
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

export function joinNonEmpty(
  parts: (string | null | undefined | false)[],
  separator: string,
): string {
  return parts.filter(Boolean).join(separator);
}
