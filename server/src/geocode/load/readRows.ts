import { createReadStream } from 'node:fs';
import { pipeline, Readable } from 'node:stream';
import { DecodeStream } from 'encoding-sniffer';
import Papa from 'papaparse';

export interface FileRow {
  /** One-based. */
  rowNumber: number;
  cells: string[];
}

type Dialect = Pick<Papa.ParseConfig, 'delimiter' | 'fastMode'>;

function parseChunks(
  filePath: string,
  dialect: Dialect,
): AsyncIterable<Papa.ParseResult<string[]>> {
  const text = new DecodeStream({ defaultEncoding: 'utf-8' });
  const chunks = new Readable({ objectMode: true, read: () => text.resume() });
  chunks.on('close', () => text.destroy());
  pipeline(createReadStream(filePath), text, (error) => {
    if (error) {
      chunks.destroy(new Error(`Cannot read ${filePath}: ${error.message}`));
    }
  });
  Papa.parse<string[]>(text, {
    ...dialect,
    // Trimming removes the CR of CRLF, so concatenated files may mix line endings.
    newline: '\n',
    chunk: (chunk) => {
      if (!chunks.push(chunk)) {
        text.pause();
      }
    },
    complete: () => chunks.push(null),
  });
  return chunks;
}

/** Streams the non-empty rows of a delimited text file, with trimmed cells. */
export async function* readRows(filePath: string, dialect: Dialect): AsyncGenerator<FileRow> {
  let rowNumber = 0;
  for await (const { data, errors } of parseChunks(filePath, dialect)) {
    for (const [index, rawCells] of data.entries()) {
      rowNumber += 1;
      if (rawCells.some((cell) => cell.includes('\uFFFD') || cell.includes('\0'))) {
        throw new Error(
          `Invalid row ${rowNumber}: expected UTF-8 text. Extract the file if it is an archive, or save it as UTF-8.`,
        );
      }
      if (rowNumber === 1 && rawCells.join('').trim().includes('\r')) {
        throw new Error('Invalid row 1: expected LF or CRLF line endings, received CR');
      }
      const syntaxError = errors.find((error) => error.row === index);
      if (syntaxError) {
        throw new Error(`Invalid row ${rowNumber}: ${syntaxError.message}`);
      }
      const cells = rawCells.map((cell) => cell.trim());
      if (cells.some(Boolean)) {
        yield { rowNumber, cells };
      }
    }
  }
}

/** Streams a GeoNames file: tab-separated, without a header. Unused last columns may be absent. */
export async function* readGeoNamesRows(
  filePath: string,
  format: { name: string; columnCount: number; usedColumnCount: number },
): AsyncGenerator<FileRow> {
  // GeoNames has no quoting, and its names may contain an unpaired quotation mark.
  for await (const { rowNumber, cells } of readRows(filePath, {
    delimiter: '\t',
    fastMode: true,
  })) {
    if (cells.length < format.usedColumnCount || cells.slice(format.columnCount).some(Boolean)) {
      throw new Error(
        `Invalid row ${rowNumber}: expected ${format.columnCount} tab-separated columns of a ${format.name}, received ${cells.length}`,
      );
    }
    // A spreadsheet adds quotes around some cells when it saves the file.
    yield { rowNumber, cells: cells.map((cell) => cell.replace(/^"(.*)"$/, '$1')) };
  }
}
