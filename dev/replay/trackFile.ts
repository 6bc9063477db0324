import Papa from 'papaparse';

import type { RawFix } from '../../src/lib/watch/fix';

export interface TrackRow {
  stampS: number;
  lat: number;
  lon: number;
  accuracyM: number | null;
}

const COLUMNS = ['t_s', 'lat', 'lon', 'accuracy_m'];
const NUMBER = /^[+-]?(nan|inf(inity)?|(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?)$/i;
const MAY_BE_THOUSANDS = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;

/** Reads a CSV track. It throws an error that names the line and the value it cannot read. */
export function readTrack(text: string): TrackRow[] {
  const lines = text.split(/\r\n?|\n/);
  const headerAt = lines.findIndex((line) => COLUMNS.every((name) => line.toLowerCase().includes(name)));
  const header = Papa.parse<string[]>(lines[headerAt] ?? '');
  const names = (header.data[0] ?? []).map((name) => name.trim().toLowerCase());
  if (!COLUMNS.every((name) => names.includes(name))) {
    throw new Error(`A track is a UTF-8 CSV file with the columns ${COLUMNS.join(', ')}.`);
  }

  const body = Papa.parse<string[]>(lines.slice(headerAt + 1).join('\n'), {
    delimiter: header.meta.delimiter,
  });
  // No position reaches a thousand, so a mark in one is the file's decimal mark.
  const positions = body.data.flatMap((cells) => [cells[names.indexOf('lat')], cells[names.indexOf('lon')]]);
  const decimalMark = positions.some((cell) => cell?.includes(',')) ? ',' : '.';

  return body.data.flatMap((cells, index) => {
    if (cells.join('').trim() === '') return [];
    const line = headerAt + index + 2;
    if (cells.slice(names.length).join('').trim())
      throw new Error(`Line ${line} has more cells than the header.`);
    const cell = (name: string) => cells[names.indexOf(name)]?.trim().replace('−', '-') ?? '';
    const number = (name: string) => {
      const mark = MAY_BE_THOUSANDS.exec(cell(name))?.[1];
      if (mark && mark !== decimalMark) {
        throw new Error(
          `Line ${line}: ${name} is "${cell(name)}". Use "${decimalMark}" for decimals, and no thousands separator.`,
        );
      }
      if (NUMBER.test(cell(name))) return Number(cell(name).replace(',', '.'));
      throw new Error(`Line ${line}: ${name} is "${cell(name).slice(0, 30)}", which is not a number.`);
    };
    const accuracyM = cell('accuracy_m') === '' ? null : number('accuracy_m');
    return [{ stampS: number('t_s'), lat: number('lat'), lon: number('lon'), accuracyM }];
  });
}

export function fixOf({ stampS, ...place }: TrackRow, armedAt: number): RawFix {
  return { ...place, headingDeg: null, at: armedAt + Math.round(stampS * 1000) };
}
