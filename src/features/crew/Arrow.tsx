import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { t } from '../../i18n';
import { normalDeg, signedDeg } from '../../lib/geo/angle';
import { polar } from '../../lib/geo/plane';
import { usePalette } from '../../theme/context';
import { Icon, type IconName } from '../../ui/Icon';

const VIEW_BOX = '-60 -60 120 120';
const NORTH = 'M-3 -46V-54L3 -46V-54';
const TICKS = Array.from({ length: 11 }, (_, index) => {
  const deg = 30 * (index + 1);
  const [from, to] = [polar(deg, deg % 90 === 0 ? 47 : 51), polar(deg, 54)];
  return `M${from.x} ${from.y}L${to.x} ${to.y}`;
}).join('');

/** Turns the short way round, so that crossing north is no full spin. */
function Turning({
  deg,
  size,
  testID,
  children,
}: {
  deg: number;
  size: number;
  testID?: string;
  children: ReactNode;
}) {
  const wound = useRef(deg);
  const shown = useSharedValue(deg);
  useEffect(() => {
    wound.current += signedDeg(deg - wound.current);
    shown.set(withTiming(wound.current));
  }, [deg, shown]);
  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${shown.get()}deg` }] }));
  return (
    <Animated.View testID={testID} style={[StyleSheet.absoluteFill, turned]}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        {children}
      </Svg>
    </Animated.View>
  );
}

interface Props {
  size: number;
  /** Degrees true to the boat, or an icon when there is no way to point. */
  toward: number | IconName;
  /** Degrees true of the top of the screen. */
  upDeg: number;
}

export function Arrow({ size, toward, upDeg }: Props) {
  const { page, border, edge, text, accent } = usePalette();
  const deg = typeof toward === 'number' ? normalDeg(toward - upDeg) : null;
  const label = deg !== null && t('crew.home.arrow', { hour: Math.round(deg / 30) || 12 });
  return (
    <View
      {...(label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
      style={[styles.dial, { width: size, height: size }]}
    >
      <Turning deg={-upDeg} size={size}>
        <Circle r={59} fill={page} stroke={border} strokeWidth={1.5} />
        <Path d={TICKS} stroke={edge} strokeWidth={1.5} strokeLinecap="round" />
        <Path
          d={NORTH}
          fill="none"
          stroke={text}
          strokeWidth={1.8}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
      </Turning>
      {deg !== null && (
        <Turning deg={deg} size={size} testID="arrow">
          <Path d="M0 -40L-24 29L0 16Z" fill={accent} />
          <Path d="M0 -40L24 29L0 16Z" fill={accent} fillOpacity={0.7} />
        </Turning>
      )}
      {typeof toward === 'string' && <Icon name={toward} size={size / 3} colour="muted" />}
    </View>
  );
}

const styles = StyleSheet.create({ dial: { alignItems: 'center', justifyContent: 'center' } });
