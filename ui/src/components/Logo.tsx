import Svg, { Path, Rect } from "react-native-svg";
import { LOGO_BACKGROUND, LOGO_SHAPES, LOGO_SIZE } from "./logoShapes";

export function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`} aria-hidden>
      <Rect width={LOGO_SIZE} height={LOGO_SIZE} rx={24} fill={LOGO_BACKGROUND} />
      {LOGO_SHAPES.map(({ part, path, fill }) => (
        <Path key={part} d={path} fill={fill} />
      ))}
    </Svg>
  );
}
