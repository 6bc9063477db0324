import { useEffect, useEffectEvent, useState } from 'react';

import { useIsSeen } from '../hooks/useIsSeen';
import { t } from '../i18n';
import { decimalMark, figure, formatNumber } from '../i18n/format';
import type { Range } from '../lib/units/range';
import { readQuantity, type ReadFault } from '../lib/units/readQuantity';
import { inUnit, type Unit } from '../lib/units/units';
import { Button } from './Button';
import { Input, type InputProps } from './Input';

export interface QuantityInputProps extends Omit<InputProps, 'value' | 'onChange' | 'suffix'> {
  unit: Unit;
  range: Range;
  /** In the stored unit. Null is empty, and NaN is text that cannot be read. */
  value: number | null;
  onChange: (value: number | null) => void;
  mostDecimals?: number;
  /** Says what is wrong at once, an empty field included, as after a failed Save. */
  insists?: boolean;
}

function explain(fault: ReadFault, { min, max }: Range, unit: Unit): string {
  // Rounded inwards, so that both ends of the range named are accepted.
  const end = (stored: number, round: (value: number) => number) => {
    const amount = Number(inUnit(stored, unit).toPrecision(12));
    const per = Math.abs(amount) < 1 ? 100 : Math.abs(amount) < 20 ? 10 : 1;
    return formatNumber(round(amount * per) / per, 2);
  };
  return t(`field.${fault}`, {
    min: end(min, Math.ceil),
    max: `${end(max, Math.floor)} ${t(`units.${unit}`)}`,
  });
}

/** Holds the text itself and hands out only numbers, so a value that is not retyped is never rounded. */
export function QuantityInput(props: QuantityInputProps) {
  const { unit, range, value, onChange, mostDecimals = 2, insists, error, onBlur, ...rest } = props;
  const [typed, setTyped] = useState<{ text: string; value: number | null; unit: Unit } | null>(null);
  const [typing, setTyping] = useState(false);

  const seen = useIsSeen();

  const unreadable = Number.isNaN(value);
  const isTyped = typed !== null && Object.is(typed.value, value);
  const text =
    isTyped && (typed.unit === unit || unreadable)
      ? typed.text
      : value === null || unreadable
        ? ''
        : figure(value, unit, mostDecimals).value;
  const read = (entered: string) => readQuantity(entered, { unit, range, decimalMark });

  function take(entered: string) {
    const reading = read(entered);
    const next = reading.fault ? (reading.fault === 'empty' ? null : NaN) : reading.value;
    setTyped({ text: entered, value: next, unit });
    onChange(next);
  }

  // 120 is too long for a boat in metres, and right once the skipper switches to feet.
  const readAgain = useEffectEvent(() => {
    if (unreadable) take(text);
    // A unit changed on another screen casts no doubt on what was typed here.
    else if (!seen) setTyped(null);
  });
  // eslint-disable-next-line react-hooks/set-state-in-effect -- the new reading must reach the form too
  useEffect(() => readAgain(), [unit]);

  // A change of unit converts the value, but a bare number typed just before it may have been meant in the new one.
  const reread = isTyped && typed.unit !== unit && read(typed.text);
  const mayHaveMeant = isTyped && reread && !reread.fault && reread.value !== value;
  const fault = insists || (unreadable && !typing) ? read(text).fault : undefined;
  return (
    <Input
      {...rest}
      // Only iOS has a number pad with the marks for feet and inches.
      keyboardType={
        unit === 'ft' && process.env.EXPO_OS === 'ios' ? 'numbers-and-punctuation' : 'decimal-pad'
      }
      suffix={t(`units.${unit}`)}
      value={text}
      error={fault ? explain(fault, range, unit) : error}
      onChangeText={(entered) => {
        setTyping(true);
        take(entered);
      }}
      onBlur={(event) => {
        setTyping(false);
        onBlur?.(event);
      }}
    >
      {mayHaveMeant && (
        <Button
          small
          kind="outline"
          label={t('field.meant', { text: typed.text.trim(), unit: t(`units.${unit}`) })}
          onPress={() => take(typed.text)}
        />
      )}
    </Input>
  );
}
