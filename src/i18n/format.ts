import { normalDeg } from '../lib/geo/angle';
import { inUnit, UNITS, type LengthUnit, type Unit } from '../lib/units/units';
import { t } from '.';

// Making a formatter costs far more than using one.
const numberFormats: Intl.NumberFormat[] = [];
const clockFormat = new Intl.DateTimeFormat(undefined, { timeStyle: 'short' });
const dayFormat = new Intl.DateTimeFormat(undefined, { weekday: 'long', day: 'numeric', month: 'long' });

export const decimalMark = new Intl.NumberFormat().format(1.5).includes(',') ? ',' : '.';

/** Western digits and no grouping, so that whatever a field shows can be typed back. */
export function formatNumber(value: number, mostDecimals = 0): string {
  const format = (numberFormats[mostDecimals] ??= new Intl.NumberFormat('en', {
    maximumFractionDigits: mostDecimals,
    useGrouping: false,
  }));
  return format.format(value).replace(/^-0$/, '0').replace('-', '−').replace('.', decimalMark);
}

/** A figure and its unit apart, as a readout shows them. */
export interface Figure {
  value: string;
  unit: string;
}

export function figure(stored: number, unit: Unit, mostDecimals = 0): Figure {
  return { value: formatNumber(inUnit(stored, unit), mostDecimals), unit: t(`units.${unit}`) };
}

/** A stored quantity in the given unit: "56 ft". */
export function formatQuantity(stored: number, unit: Unit, mostDecimals = 0): string {
  return joined(figure(stored, unit, mostDecimals));
}

/** Whole metres or feet, and nautical miles from one up. */
export function distanceFigure(lengthM: number, unit: LengthUnit): Figure {
  return lengthM < UNITS.nm.size ? figure(lengthM, unit) : figure(lengthM, 'nm', lengthM < 1e5 ? 1 : 0);
}

export function formatDistance(lengthM: number, unit: LengthUnit): string {
  return joined(distanceFigure(lengthM, unit));
}

/** With a space that no line breaks at. */
export function joined({ value, unit }: Figure): string {
  return `${value}\u00a0${unit}`;
}

export function formatBearing(deg: number): string {
  return t('common.bearing', { degrees: String(normalDeg(Math.round(deg))).padStart(3, '0') });
}

/** Rounded down, so that a scope just short of 3:1 never reads as 3:1. */
export function formatScope(scope: number): string {
  return t('common.scope', { ratio: formatNumber(Math.floor(scope * 10 + 1e-6) / 10, 1) });
}

export function formatPercent(share: number): string {
  return t('common.percent', { n: Math.round(share * 100) });
}

export function formatClock(time: number): string {
  return clockFormat.format(time);
}

export function formatDay(time: number): string {
  return dayFormat.format(time);
}

/** In the one unit that suits it: "80 s", "5 min", "3 h". */
export function durationFigure(ms: number): Figure {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  if (seconds < 120) return { value: String(seconds), unit: t('units.second') };
  if (seconds < 7200) return { value: formatNumber(seconds / 60), unit: t('units.minute') };
  if (seconds < 172_800) return { value: formatNumber(seconds / 3600), unit: t('units.hour') };
  return { value: formatNumber(seconds / 86_400), unit: t('units.day') };
}

export function formatDuration(ms: number): string {
  return joined(durationFigure(ms));
}
