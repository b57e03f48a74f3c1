import { memo } from 'react';
import { Circle, G, Rect } from 'react-native-svg';

// All lengths are meters.
const BLOCK_WIDTH = 96;
const BLOCK_HEIGHT = 58;
const ROAD_WIDTH = 7;
const LOTS_PER_SIDE = 5;
const TREES_PER_BLOCK = 26;
const BLOCK_COLUMN_COUNT = 2;
const BLOCK_ROW_COUNT = 3;

export const PATTERN_WIDTH = BLOCK_WIDTH * BLOCK_COLUMN_COUNT;
export const PATTERN_HEIGHT = BLOCK_HEIGHT * BLOCK_ROW_COUNT;

const roofColors = ['#A88F7C', '#8E8B8A', '#B9B1A6', '#9C6F5C', '#6F7076'];
const treeColors = ['#27421F', '#2F4F26', '#395C2C'];
const lawnColors = ['#52693C', '#4A6337', '#587041'];

/** Returns a repeatable sequence in [0, 1), so that screenshots are stable. */
function createRandomSource(seed: number): () => number {
  let state = seed * 7919 + 104_729;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

function Block({ seed }: { seed: number }) {
  const getRandom = createRandomSource(seed);
  const pickColor = (colors: string[]) =>
    colors[Math.floor(getRandom() * colors.length)];
  const lotWidth = (BLOCK_WIDTH - ROAD_WIDTH) / LOTS_PER_SIDE;
  const lotHeight = (BLOCK_HEIGHT - ROAD_WIDTH) / 2;

  const lots = Array.from({ length: LOTS_PER_SIDE * 2 }, (_, index) => {
    const isNorthSide = index < LOTS_PER_SIDE;
    const lotX = ROAD_WIDTH + (index % LOTS_PER_SIDE) * lotWidth;
    const lotY = ROAD_WIDTH + (isNorthSide ? 0 : lotHeight);
    const width = 9.5 + getRandom() * 3;
    const height = 9 + getRandom() * 3;
    const setback = 3.5 + getRandom() * 2;
    const x = lotX + 2 + getRandom() * 2;
    const y = isNorthSide
      ? lotY + setback
      : lotY + lotHeight - setback - height;
    return (
      <G key={index}>
        <Rect
          x={lotX}
          y={lotY}
          width={lotWidth}
          height={lotHeight}
          fill={pickColor(lawnColors)}
        />
        <Rect
          x={x + 1}
          y={isNorthSide ? lotY : y + height}
          width={2.4}
          height={setback}
          fill="#9A9A92"
        />
        <Rect
          x={x + 1.1}
          y={y + 1.2}
          width={width}
          height={height}
          fill="#14200F"
          opacity={0.5}
        />
        <Rect
          x={x}
          y={y}
          width={width}
          height={height}
          fill={pickColor(roofColors)}
        />
        <Rect
          x={x}
          y={y + height / 2}
          width={width}
          height={height / 2}
          fill="#000000"
          opacity={0.17}
        />
      </G>
    );
  });

  const trees = Array.from({ length: TREES_PER_BLOCK }, (_, index) => {
    const radius = 1.6 + getRandom() * 2.4;
    const x = ROAD_WIDTH + 4 + getRandom() * (BLOCK_WIDTH - ROAD_WIDTH - 9);
    const y = ROAD_WIDTH + lotHeight + (getRandom() - 0.5) * 17;
    return (
      <G key={index}>
        <Circle
          cx={x + 0.7}
          cy={y + 0.8}
          r={radius}
          fill="#14200F"
          opacity={0.45}
        />
        <Circle cx={x} cy={y} r={radius} fill={pickColor(treeColors)} />
        <Circle
          cx={x - radius * 0.25}
          cy={y - radius * 0.25}
          r={radius * 0.55}
          fill="#5C8445"
          opacity={0.3}
        />
      </G>
    );
  });

  return (
    <>
      {lots}
      {trees}
    </>
  );
}

/** One repeating tile of a suburb seen from above. */
export const AerialPattern = memo(function AerialPattern() {
  return (
    <>
      <Rect width={PATTERN_WIDTH} height={PATTERN_HEIGHT} fill="#75787C" />
      {Array.from(
        { length: BLOCK_COLUMN_COUNT * BLOCK_ROW_COUNT },
        (_, index) => (
          <G
            key={index}
            transform={`translate(${(index % BLOCK_COLUMN_COUNT) * BLOCK_WIDTH} ${Math.floor(index / BLOCK_COLUMN_COUNT) * BLOCK_HEIGHT})`}
          >
            <Block seed={index + 1} />
          </G>
        ),
      )}
    </>
  );
});
