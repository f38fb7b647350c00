import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';

const SIDE = 200;
const QUIET_ZONE = 4;

/** Dark on white in both themes, since many scanners cannot read an inverted code. */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const { size, data } = useMemo(() => encode(text, { ecc: 'M', border: QUIET_ZONE }), [text]);
  const squares = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <View accessible role="img" aria-label={label} className="self-center rounded-[14px] bg-white">
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={squares.join('')} fill="black" />
      </Svg>
    </View>
  );
}
