import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { clamp, type Range } from '../lib/units/range';
import { usePalette } from '../theme/context';
import { radius, touch } from '../theme/tokens';

const THUMB = 28;
const NUDGES: Record<string, number> = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };

interface Props {
  /** For screen readers; show it above the slider too. */
  label: string;
  /** The value as it is spoken. */
  valueText: string;
  /** Whole numbers, which is all that a screen reader takes. */
  range: Range;
  step: number;
  value: number;
  onChange: (value: number) => void;
  onRelease?: () => void;
}

/** The whole 48-point strip takes the thumb, where the platform's slider takes only its own small knob. */
export function Slider({ label, valueText, range, step, value, onChange, onRelease }: Props) {
  const { accent, border, card } = usePalette();
  const [width, setWidth] = useState(THUMB + 1);
  const share = (value - range.min) / (range.max - range.min);
  const set = (next: number) => onChange(clamp(Math.round(next / step) * step, range));
  const nudge = (name: string) => set(value + (NUDGES[name] ?? 0) * step);

  function follow({ nativeEvent: { locationX } }: GestureResponderEvent) {
    set(range.min + ((locationX - THUMB / 2) / (width - THUMB)) * (range.max - range.min));
    // Keeps Android's scroll view from taking the drag over.
    return true;
  }

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={range.min}
      aria-valuemax={range.max}
      aria-valuenow={Math.round(value)}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => nudge(nativeEvent.actionName)}
      onKeyDown={({ nativeEvent }) => nudge(nativeEvent.key)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={follow}
      onResponderMove={follow}
      onResponderRelease={onRelease}
      style={styles.strip}
    >
      <View style={[styles.track, { flex: share, backgroundColor: accent }]} />
      <View style={[styles.thumb, { backgroundColor: accent, borderColor: card }]} />
      <View style={[styles.track, { flex: 1 - share, backgroundColor: border }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: touch.least, flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-only' },
  track: { height: 8, borderRadius: radius.round },
  thumb: { width: THUMB, height: THUMB, borderWidth: 2, borderRadius: radius.round },
});
