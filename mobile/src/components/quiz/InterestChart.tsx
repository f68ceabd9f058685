import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Line, Polygon, Svg } from 'react-native-svg';
import {
  formatInterestScores,
  INTEREST_TYPE_LABELS,
  INTEREST_TYPES,
  listTopTypes,
  MAX_INTEREST_SCORE,
} from '../../domain/interestScores';
import type { InterestScores } from '../../generated/api';
import { maxFontScale } from '../../theme/typography';
import { useThemeColors } from '../../theme/useThemeColors';
import { Text } from '../ui';

// Lengths are in viewBox units, so the chart scales with its container.
const WIDTH = 340;
const HEIGHT = 280;
const CENTER = { x: WIDTH / 2, y: HEIGHT / 2 };
const RADIUS = 94;
const LABEL_RADII = { x: 148, y: 120 };
const GRID_FRACTIONS = [1, 0.75, 0.5, 0.25];
const AREA_OPACITY = 0.75;
const OUTLINE_WIDTH = 2;
const MARKER_RADIUS = 3.5;

interface Point {
  x: number;
  y: number;
}

/** A point on the axis of a type. Axis 0 points up, and the others follow clockwise. */
function getAxisPoint(axisIndex: number, radiusX: number, radiusY = radiusX): Point {
  const angle = (2 * Math.PI * axisIndex) / INTEREST_TYPES.length;
  return { x: CENTER.x + radiusX * Math.sin(angle), y: CENTER.y - radiusY * Math.cos(angle) };
}

function listGridPoints(fraction: number): Point[] {
  return INTEREST_TYPES.map((_, index) => getAxisPoint(index, RADIUS * fraction));
}

function formatPoints(points: Point[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}

function Plot({ scores }: { scores: InterestScores }): ReactElement {
  const colors = useThemeColors();
  const scorePoints = INTEREST_TYPES.map((type, index) =>
    getAxisPoint(index, (RADIUS * scores[type]) / MAX_INTEREST_SCORE),
  );
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      {GRID_FRACTIONS.map((fraction) => (
        <Polygon
          key={fraction}
          points={formatPoints(listGridPoints(fraction))}
          fill={colors.fill}
          stroke={colors.border}
        />
      ))}
      {listGridPoints(1).map(({ x, y }, index) => (
        <Line key={index} x1={CENTER.x} y1={CENTER.y} x2={x} y2={y} stroke={colors.border} />
      ))}
      <Polygon
        points={formatPoints(scorePoints)}
        fill={colors.accent}
        fillOpacity={AREA_OPACITY}
        stroke={colors.limeText}
        strokeWidth={OUTLINE_WIDTH}
        strokeLinejoin="round"
      />
      {scorePoints.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={MARKER_RADIUS} fill={colors.limeText} />
      ))}
    </Svg>
  );
}

/** A radar chart of the six interest scores. */
export function InterestChart({ scores }: { scores: InterestScores }): ReactElement {
  const topTypes = listTopTypes(scores);
  return (
    <View
      accessible
      role="img"
      aria-label={`Your interests, out of ${MAX_INTEREST_SCORE}: ${formatInterestScores(scores)}`}
      className="w-full max-w-96 self-center"
      style={{ aspectRatio: WIDTH / HEIGHT }}
    >
      <Plot scores={scores} />
      {INTEREST_TYPES.map((type, index) => {
        const { x, y } = getAxisPoint(index, LABEL_RADII.x, LABEL_RADII.y);
        const textProps = {
          color: topTypes.includes(type) ? 'primary' : 'secondary',
          maxFontSizeMultiplier: maxFontScale.fixedLayout,
        } as const;
        return (
          // The negative margins center the label on its point.
          <View
            key={type}
            className="absolute -ml-12 -mt-6 h-12 w-24 items-center justify-center"
            style={{ left: `${(100 * x) / WIDTH}%`, top: `${(100 * y) / HEIGHT}%` }}
          >
            <Text variant="caption" weight="medium" {...textProps}>
              {INTEREST_TYPE_LABELS[type]}
            </Text>
            <Text variant="small" weight="semibold" {...textProps}>
              {scores[type]}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
