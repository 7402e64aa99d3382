import { EVENT_HEADERS } from '../fields';
import type { ParsedSource } from '../import.types';
import type { ImportOptions } from '../importOptions.schema';
import { parseJson, parseJsonRows } from '../rows/parseJsonRows';
import type { SourceContent } from '../source/readSource';
import { parseEventTable } from '../table/parseEventTable';
import type { EventRow } from './event.types';

/** Loads only the parser that `content` needs; loading all takes longer than most imports. */
export async function parseEventSource(
  content: SourceContent,
  options: ImportOptions,
): Promise<ParsedSource<EventRow>> {
  switch (content.format) {
    case 'JSON':
      return parseJsonRows(parseJson(content.text), EVENT_HEADERS, options.columns);
    case 'CSV': {
      const { readCsvTable } = await import('../table/readCsvTable');
      return parseEventTable(readCsvTable(content.text, options.columns), options);
    }
    case 'xlsx': {
      const { readXlsxTable } = await import('../table/readXlsxTable');
      return parseEventTable(await readXlsxTable(content.bytes, options.columns), options);
    }
    case 'iCalendar': {
      const { parseCalendar } = await import('../calendar/parseCalendar');
      return parseCalendar(content.text, options);
    }
    case 'XML':
      throw new Error('Invalid events source: expected JSON, CSV, xlsx or iCalendar, received XML');
  }
}
