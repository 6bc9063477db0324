import { create } from 'qrcode';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

export const QrCode = memo(function QrCode({ text, size, ink }: { text: string; size: number; ink: string }) {
  // A screen has no smudges to correct, and less correction makes larger modules.
  const { data, size: across } = create(text, { errorCorrectionLevel: 'L' }).modules;
  const squares = Array.from(data, (dark, at) =>
    dark ? `M${at % across} ${Math.floor(at / across)}h1v1h-1z` : '',
  );
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${across} ${across}`}>
      <Path d={squares.join('')} fill={ink} />
    </Svg>
  );
});
