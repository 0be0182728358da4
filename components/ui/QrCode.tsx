import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

/** The capacity of the largest QR code, at the lowest error correction level. */
export const MAX_QR_BYTES = 2_953;
const SIDE_LENGTH = 280;
const QUIET_ZONE_MODULES = 4;

/** Always black on white, whatever the theme: many scanners cannot read an inverted code. */
export function QrCode({ text, label }: { text: string; label: string }) {
  const { data, size } = encode(text, { ecc: 'L', border: QUIET_ZONE_MODULES });
  const path = data
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return (
    <View testID="qr-code" accessible role="img" aria-label={label} style={{ alignSelf: 'center' }}>
      <Svg width={SIDE_LENGTH} height={SIDE_LENGTH} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={size / 24} fill="#ffffff" />
        <Path d={path} fill="#000000" />
      </Svg>
    </View>
  );
}
