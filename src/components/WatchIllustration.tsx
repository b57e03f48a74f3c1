import { useId } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
  Text as SvgText,
} from 'react-native-svg';

import {
  fontFamilies,
  illustrationColors as palette,
  useTheme,
} from '../theme';
import { LOW_BATTERY_PCT } from '../utils/watchState';

const RING_RADIUS = 25;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

export type WatchFace =
  | {
      kind: 'battery';
      batteryPct: number;
      isCharging?: boolean;
      isStale?: boolean;
    }
  | { kind: 'code'; code: string }
  | { kind: 'heart' }
  | { kind: 'unknown' };

function FaceContent({ face }: { face: WatchFace }) {
  const { colors } = useTheme();
  const textProps = {
    x: 60,
    textAnchor: 'middle',
    fill: colors.onFill,
    fontFamily: fontFamilies.bold,
  } as const;
  const ringProps = {
    cx: 60,
    cy: 80,
    r: RING_RADIUS,
    fill: 'none',
    strokeWidth: 6,
  };

  switch (face.kind) {
    case 'heart':
      return (
        <Path
          d="M60 96C48 87 42 81 42 74a9.5 9.5 0 0 1 18-4a9.5 9.5 0 0 1 18 4c0 7-6 13-18 22Z"
          fill={palette.highlight}
        />
      );
    case 'code':
      return (
        <>
          <SvgText
            {...textProps}
            y={73}
            fontSize={7.5}
            fontFamily={fontFamilies.semibold}
            fill={palette.displayCaption}
          >
            PAIRING CODE
          </SvgText>
          <SvgText {...textProps} y={92} fontSize={15}>
            {face.code}
          </SvgText>
        </>
      );
    case 'unknown':
      return (
        <>
          <Circle {...ringProps} stroke={palette.displayTrack} />
          <Rect
            x={52}
            y={78}
            width={16}
            height={4}
            rx={2}
            fill={palette.displayCaption}
          />
        </>
      );
    case 'battery': {
      const levelColor =
        face.batteryPct <= LOW_BATTERY_PCT
          ? colors.signalLow
          : colors.signalGood;
      return (
        <>
          <Circle {...ringProps} stroke={palette.displayTrack} />
          <Circle
            {...ringProps}
            stroke={face.isStale ? colors.signalUnknown : levelColor}
            strokeLinecap="round"
            strokeDasharray={`${(RING_LENGTH * face.batteryPct) / 100} ${RING_LENGTH}`}
            transform="rotate(-90 60 80)"
          />
          {face.isCharging && (
            <Path
              d="M62 62l-6 8h3.5l-1.5 6l6-8h-3.5Z"
              fill={colors.signalGood}
            />
          )}
          <SvgText
            {...textProps}
            y={face.isCharging ? 89 : 85}
            fontSize={face.batteryPct === 100 || face.isCharging ? 13 : 15}
          >
            {`${face.batteryPct}%`}
          </SvgText>
        </>
      );
    }
  }
}

interface WatchIllustrationProps {
  face: WatchFace;
  height?: number;
  isTilted?: boolean;
}

export function WatchIllustration({
  face,
  height = 168,
  isTilted = false,
}: WatchIllustrationProps) {
  const id = useId();
  return (
    <View aria-hidden>
      <Svg width={(height * 120) / 168} height={height} viewBox="0 0 120 168">
        <Defs>
          <LinearGradient id={`${id}case`} x1="0" y1="0" x2="1" y2="1">
            <Stop offset={0} stopColor={palette.caseLight} />
            <Stop offset={1} stopColor={palette.caseDark} />
          </LinearGradient>
          <RadialGradient id={`${id}shadow`}>
            <Stop offset={0.35} stopColor={palette.shadow} stopOpacity={0.34} />
            <Stop offset={0.75} stopColor={palette.shadow} stopOpacity={0.07} />
            <Stop offset={1} stopColor={palette.shadow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <G transform={`rotate(${isTilted ? 8 : 0} 60 80)`}>
          <Ellipse cx={60} cy={96} rx={58} ry={70} fill={`url(#${id}shadow)`} />
          <Path
            d="M36 38l3-26a7 7 0 0 1 7-6h28a7 7 0 0 1 7 6l3 26Z"
            fill={palette.strapTop}
          />
          <Path
            d="M36 122l3 26a7 7 0 0 0 7 6h28a7 7 0 0 0 7-6l3-26Z"
            fill={palette.strapBottom}
          />
          <Rect
            x={99}
            y={66}
            width={10}
            height={27}
            rx={4}
            fill={palette.button}
          />
          <Rect
            x={16}
            y={32}
            width={88}
            height={96}
            rx={28}
            fill={`url(#${id}case)`}
          />
          <Rect
            x={22}
            y={38}
            width={76}
            height={84}
            rx={22}
            fill={palette.display}
          />
          <FaceContent face={face} />
        </G>
      </Svg>
    </View>
  );
}
