import Papa from 'papaparse';
import { assertRecordCount } from '../limits';
import { quoteValue } from '../values/invalidRowError';
import {
  findHeaderRow,
  hasContent,
  HEADER_SEARCH_ROW_COUNT,
  type Table,
  type TableRow,
} from './findHeaderRow';

const DELIMITERS = [',', ';', '\t'];
const PREVIEW_LENGTH = 65_536;
// Papa Parse recognizes an opening quote only directly after the delimiter.
const SPACES_BEFORE_OPENING_QUOTE = /([,;\t]) +"(?!")/g;

/** Uses the header, because titles and decimal commas mislead Papa Parse's own detection. */
function detectDelimiter(text: string, customHeaders: Record<string, string>): string | undefined {
  const fieldCounts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, PREVIEW_LENGTH), { delimiter });
    const rows = data.filter(hasContent).map((cells, index) => ({ rowNumber: index + 1, cells }));
    return findHeaderRow(rows, customHeaders).columnIndexes.size;
  });
  const maxFieldCount = Math.max(...fieldCounts);
  if (maxFieldCount === 0) {
    throw new Error(
      `Invalid events source: expected JSON, iCalendar or a table with known headers (see --column), received ${quoteValue(text)}`,
    );
  }
  return DELIMITERS[fieldCounts.indexOf(maxFieldCount)];
}

export function readCsvTable(text: string, customHeaders: Record<string, string>): Table {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text.replace(SPACES_BEFORE_OPENING_QUOTE, '$1"'), {
    delimiter: detectDelimiter(text, customHeaders),
    newline: '\n',
    // Fast mode splits all lines before the first step, which delays the limit check.
    fastMode: false,
    step: ({ data: cells, errors: [error] }) => {
      rowNumber += 1;
      // After a quoting error, the boundaries of all later rows are unknown.
      if (error) {
        throw new Error(`The CSV is invalid or truncated in row ${rowNumber}: ${error.message}`);
      }
      if (hasContent(cells)) {
        rows.push({ rowNumber, cells });
        assertRecordCount(rows.length - HEADER_SEARCH_ROW_COUNT);
      }
    },
  });
  const lastLine = text.slice(text.lastIndexOf('\n') + 1);
  return { rows, notices: [], lacksFinalLineBreak: lastLine.trim() !== '' };
}
