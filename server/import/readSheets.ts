import { readFile, stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { CsvError, Parser } from 'csv-parse';
import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';
import readWorkbook from 'read-excel-file/node';
import { InputError } from '../errors';
import { isHeader } from './columns';

export type Cell = unknown;

/** A table's header, what stands above it, and the rows below with their numbers as the operator sees them. */
export interface Sheet {
  name: string;
  title: string;
  header: string[];
  headerRow: number;
  forEachRow(visit: (cells: Cell[], row: number) => void): Promise<void> | void;
}

const MAX_BYTES = 200 * 1024 * 1024;
const MAX_ROWS = 1_000_000;
const HEADER_WITHIN = 50;
const CHUNK = 2 ** 16;
const DELIMITERS = [',', ';', '\t', '|'];

function checkSize(file: string, bytes: number): void {
  if (bytes > MAX_BYTES)
    throw new InputError(`${file}: larger than 200 MB (unpacked). Split it into several files.`);
}

function checkRows(file: string, rows: number): void {
  if (rows > MAX_ROWS)
    throw new InputError(`${file}: more than 1,000,000 rows. Split it into several files.`);
}

function* chunksOf(bytes: Buffer) {
  for (let at = 0; at < bytes.length; at += CHUNK) yield bytes.subarray(at, at + CHUNK);
}

function csvSheets(file: string, bytes: Buffer): Sheet[] {
  const { encoding } = detect(bytes, { detectEncodings: ['UTF-8', 'windows-1254', 'UTF-16LE', 'UTF-16'] });
  if (!encoding) throw new InputError(`${file}: not a text file. Save it as CSV or xlsx.`);
  const text = iconv.decode(bytes, encoding);
  const lines = text.split(/\r\n?|\n/, HEADER_WITHIN);
  // The delimiter is the one that makes a header. Counting marks would be misled by decimal commas.
  const splits = (line: string) => DELIMITERS.find((delimiter) => isHeader(line.split(delimiter)));
  const above = lines.findIndex(splits);
  if (above < 0) return [];
  const delimiter = splits(lines[above]) as string;

  let filled = 0;
  for (const line = /\w.*/g; line.test(text);) checkRows(file, filled++ - above);

  const options = { delimiter, relax_quotes: true, ltrim: delimiter !== '\t', rtrim: delimiter !== '\t' };
  // Streamed, so that a million rows are never in memory at once.
  const forEachRow: Sheet['forEachRow'] = async (visit) => {
    let row = above + 1;
    const parser = new Parser({
      ...options,
      record_delimiter: ['\r\n', '\n', '\r'],
      from_line: above + 2,
      relax_column_count: true,
    });
    try {
      for await (const cells of Readable.from(chunksOf(Buffer.from(text))).pipe(parser))
        visit(cells as Cell[], ++row);
    } catch (error) {
      if (!(error instanceof CsvError)) throw error;
      throw new InputError(`${file}: the file is cut short or damaged (${error.message})`);
    }
  };
  const title = lines.slice(0, above).join(' ');
  const [header] = parse(lines[above], options);
  return [{ name: file, title, header, headerRow: above + 1, forEachRow }];
}

async function workbookSheets(file: string, bytes: Buffer): Promise<Sheet[]> {
  let sheets;
  try {
    let unpacked = 0;
    unzipSync(bytes, { filter: (entry) => (checkSize(file, (unpacked += entry.originalSize)), false) });
    sheets = await readWorkbook(bytes);
  } catch (error) {
    if (error instanceof InputError) throw error;
    throw new InputError(
      `${file}: not a whole xlsx workbook; it may be cut short (${(error as Error).message})`,
    );
  }
  return sheets.flatMap(({ sheet, data }): Sheet[] => {
    const top = data.slice(0, HEADER_WITHIN).map((cells) => cells.map((cell) => String(cell ?? '')));
    const above = top.findIndex(isHeader);
    if (above < 0) return [];
    checkRows(file, data.length - above - 1);
    return [
      {
        name: sheets.length > 1 ? `${file}, sheet "${sheet}"` : file,
        title: top.slice(0, above).flat().join(' '),
        header: top[above],
        headerRow: above + 1,
        forEachRow: (visit) =>
          data.slice(above + 1).forEach((cells, index) => visit(cells, above + index + 2)),
      },
    ];
  });
}

/** The catalogue tables in a CSV file or a workbook. */
export async function readSheets(file: string): Promise<Sheet[]> {
  if (/\.(xls|ods|pdf|numbers)$/i.test(file)) throw new InputError(`${file}: save it as xlsx or CSV first.`);
  const found = await stat(file).catch(() => undefined);
  if (!found?.isFile()) throw new InputError(`${file}: no such file.`);
  if (found.size === 0) throw new InputError(`${file}: the file is empty.`);
  checkSize(file, found.size);
  const bytes = await readFile(file);
  const sheets = /\.xls[xm]$/i.test(file) ? await workbookSheets(file, bytes) : csvSheets(file, bytes);
  if (sheets.length === 0) {
    throw new InputError(
      `${file}: no header row with a "code" or "Program Kodu" column in its first ${HEADER_WITHIN} rows.`,
    );
  }
  return sheets;
}
