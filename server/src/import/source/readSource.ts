import { createReadStream } from 'node:fs';
import { decodeBuffer } from 'encoding-sniffer';
import { downloadSource, isRemoteLocation, type SourceBytes } from './downloadSource';
import { readStream } from './readStream';

type TextFormat = 'JSON' | 'iCalendar' | 'XML' | 'CSV';

export type SourceContent =
  { format: 'xlsx'; bytes: Buffer } | { format: TextFormat; text: string; origin?: string };

const ZIP_SIGNATURE = '504b0304';
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const FEED_ROOT_ELEMENT = /<(\w+:)?(rss|feed|rdf)[\s>]/i;

/** Uses the content, because export URLs have no extension and often a generic media type. */
function detectTextFormat(text: string): TextFormat {
  const content = text.trimStart();
  if (content === '') {
    throw new Error('The source is empty');
  }
  if (content.startsWith('<')) {
    if (!FEED_ROOT_ELEMENT.test(content)) {
      throw new Error(
        'The source is an HTML page, such as a login page, or XML that is not a feed; use an export or a link that needs no sign-in',
      );
    }
    return 'XML';
  }
  if (/^BEGIN:VCALENDAR/i.test(content)) {
    return 'iCalendar';
  }
  return /^[[{]/.test(content) ? 'JSON' : 'CSV';
}

/** No error message contains `path`, which may be a secret URL that lacks its scheme. */
async function readLocalFile(path: string): Promise<SourceBytes> {
  try {
    return { bytes: await readStream(createReadStream(path)) };
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw code ? new Error(`The location is neither a readable file (${code}) nor a URL`) : error;
  }
}

/** Reads the path or URL `location`. `encoding` applies when the content declares none. */
export async function readSource(location: string, encoding?: string): Promise<SourceContent> {
  const { bytes, charset, origin } = isRemoteLocation(location)
    ? await downloadSource(location)
    : await readLocalFile(location);

  const signature = bytes.toString('hex', 0, 4);
  if (signature === ZIP_SIGNATURE) {
    return { format: 'xlsx', bytes };
  }
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new Error('The source is an .xls or password-protected workbook; save it as xlsx or CSV');
  }

  const defaultEncoding = encoding ?? charset ?? 'utf-8';
  const text = decodeBuffer(bytes, { defaultEncoding }).replace(/\r\n?/g, '\n');
  const invalidIndex = text.indexOf('\ufffd');
  if (invalidIndex >= 0) {
    const lineNumber = text.slice(0, invalidIndex).split('\n').length;
    throw new Error(
      `Line ${lineNumber} has an undecodable character (U+FFFD); save the file as UTF-8 or pass --encoding, such as --encoding windows-1252`,
    );
  }
  return { format: detectTextFormat(text), text, origin };
}
