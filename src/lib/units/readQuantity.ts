import type { Range } from './range';
import { toStored, UNITS, type Unit } from './units';

export type ReadFault = 'empty' | 'notANumber' | 'wrongUnit' | 'outOfRange';
export type Reading = { value: number; fault?: undefined } | { fault: ReadFault };

export interface ReadOptions {
  /** The unit of a bare number. */
  unit: Unit;
  range: Range;
  /** The locale's decimal mark. It settles `1,500` and nothing else. */
  decimalMark: string;
}

const SPELLINGS: Record<Unit, RegExp> = {
  m: /^(m|mtrs?|met(re|er)s?)$/,
  cm: /^cm$/,
  ft: /^('|ft|feet|foot)$/,
  in: /^("|in|inch(es)?)$/,
  fathom: /^(fms?|ftm|fath(oms?)?)$/,
  shot: /^(shots?|shackles?)$/,
  nm: /^nmi?$/,
  mm: /^mm$/,
  gaugeIn: /^("|in|inch(es)?)$/,
  kg: /^(kgs?|kilo(gram)?s?)$/,
  lb: /^(#|lbs?|pounds?)$/,
  t: /^(t|tonnes?)$/,
  kn: /^(kn|kts?|knots?)$/,
  kmh: /^(km\/?h|kph)$/,
  mph: /^mph$/,
  mps: /^m\/s$/,
  deg: /^(°|o|deg(rees?)?)? ?(t|true)?$/,
  m3: /^m3$/,
  l: /^(l|lit(re|er)s?)$/,
  ft3: /^(ft3|cu ?ft)$/,
};

const LONGEST_TEXT = 40;
const FEET_AND_INCHES = /^(\d+) ?(?:'|ft\.?|feet|foot)[ -]?(\d[\d.,/ ]*?) ?(?:"|in|inch(?:es)?)?$/;
const NUMBER_AND_UNIT = /^([+-]?) ?([.,]?\d[\d.,/ -]*?) ?([^\d.,/ -].*)?$/;
const FRACTION = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/;
const GROUPED = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*(?:(?!\1)([.,])\d+)?$/;

/** Undoes what phone keyboards and pasting do: curly quotes, wide and Arabic digits, ½, odd spaces. */
function plain(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .replace(/[‘’´`]/g, "'")
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/′/g, "'")
    .replace(/[“”]|''/g, '"')
    .replace(/[−–]/g, '-')
    .replace(/⁄/g, '/')
    .replace(/[\s\u200b-\u200f]+/g, ' ')
    .trim()
    .toLowerCase()
    .replace(/([a-z])\.$/, '$1');
}

function readNumber(digits: string, decimalMark: string): number {
  const fraction = FRACTION.exec(digits);
  if (fraction) return Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]);
  const [, mark, moreGroups, otherMark] = GROUPED.exec(digits) ?? [];
  const grouped = mark && (mark !== decimalMark || moreGroups || otherMark);
  return Number((grouped ? digits.replaceAll(mark, '') : digits).replace(',', '.'));
}

function readStored(text: string, { unit, decimalMark }: ReadOptions): number | ReadFault {
  const { kind } = UNITS[unit];
  const [, feet, inchDigits] = FEET_AND_INCHES.exec(text) ?? [];
  if (kind === 'length' && feet && inchDigits) {
    const inches = readNumber(inchDigits, decimalMark);
    return inches < 12 ? toStored(Number(feet), 'ft') + toStored(inches, 'in') : 'notANumber';
  }

  const [, sign, digits, spelled] = NUMBER_AND_UNIT.exec(text) ?? [];
  const amount = digits ? readNumber(digits, decimalMark) : NaN;
  if (!Number.isFinite(amount)) return 'notANumber';
  // Nobody sizes chain in fractions of a millimetre.
  const implied = kind === 'gauge' && digits?.includes('/') ? 'gaugeIn' : unit;
  const meant = spelled
    ? (Object.keys(UNITS) as Unit[]).find(
        (each) => UNITS[each].kind === kind && SPELLINGS[each].test(spelled),
      )
    : implied;
  if (!meant) return 'wrongUnit';
  return toStored(sign === '-' && amount > 0 ? -amount : amount, meant);
}

/** Reads a quantity as people type it (`4,5`, ` 4.5 m`, `5'6"`, `5/16"`) into its stored unit. */
export function readQuantity(typed: string, options: ReadOptions): Reading {
  if (typed.trim().length > LONGEST_TEXT) return { fault: 'notANumber' };
  const text = plain(typed);
  if (!text) return { fault: 'empty' };
  const value = readStored(text, options);
  if (typeof value === 'string') return { fault: value };
  return value < options.range.min || value > options.range.max ? { fault: 'outOfRange' } : { value };
}
