import { rejectField } from './invalidRowError';

export function parseBoolean(field: string, text: string | undefined): boolean {
  if (text === undefined || /^(false|no|n|0)$/i.test(text)) {
    return false;
  }
  return /^(true|yes|y|x|1)$/i.test(text) || rejectField(field, 'yes or no', text);
}

/** Returns `text` as an absolute URL, or undefined when it is not a URL. */
export function resolveUrl(text: string | undefined, baseUrl?: string): string | undefined {
  return text && URL.canParse(text, baseUrl) ? new URL(text, baseUrl).href : undefined;
}

export function isHttpUrl(url: string | undefined): url is string {
  return url !== undefined && /^https?:\/\//.test(url);
}
