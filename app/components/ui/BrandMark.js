import Svg, { G, Path } from 'react-native-svg';
import { useColors } from '../../theme';
import brand from '../../theme/brand.json';

const { mark } = brand;

/** A tick closing a progress ring. The app's icons are drawn from the same paths. */
export function BrandMark({ size }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <G fill="none" strokeWidth={mark.strokeWidth} strokeLinecap="round" strokeLinejoin="round">
        <Path d={mark.ring} stroke={colors.brand} />
        <Path d={mark.tick} stroke={colors.white} />
      </G>
    </Svg>
  );
}
