import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Circle, G, Line, Polyline, Text as SvgText } from "react-native-svg";

import { FONTS, TEXT_STYLES } from "@/constants/typography";
import { getAxisTicks, getNearestPointIndex } from "@/domain/chart-scale";
import { useFormatters } from "@/hooks/use-formatters";
import { useTheme } from "@/hooks/use-theme";

export type Series = { name: string; values: number[]; color: string; dashes?: string };

type LineChartProps = {
  /** All of one length. */
  series: Series[];
  /** Below the first, the middle and the last point. */
  axisLabels: string[];
  selectedIndex: number | null;
  onSelect: (index: number) => void;
};

const HEIGHT = 132;
const PLOT_TOP = 8;
const PLOT_BOTTOM = HEIGHT - 24;
const POINT_RADIUS = 5;
const DIGIT_WIDTH = 8;
const LABEL_ANCHORS = ["start", "middle", "end"] as const;

/** Draws the lines, and selects the point under a tap or a horizontal drag. */
export function LineChart({ series, axisLabels, selectedIndex, onSelect }: LineChartProps) {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const [width, setWidth] = useState(0);

  const pointCount = series[0]?.values.length ?? 0;
  const ticks = getAxisTicks(Math.max(...series.flatMap(({ values }) => values)));
  const plotLeft = (formatNumber(ticks[2]).length + 1) * DIGIT_WIDTH;
  const plotWidth = width - plotLeft - POINT_RADIUS - 1;
  const getX = (index: number) => plotLeft + (plotWidth * index) / (pointCount - 1);
  const getY = (value: number) => PLOT_BOTTOM - ((PLOT_BOTTOM - PLOT_TOP) * value) / ticks[2];

  const selectPoint = ({ x }: { x: number }) =>
    onSelect(getNearestPointIndex(x - plotLeft, plotWidth, pointCount));
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-8, 8]).onUpdate(selectPoint),
    Gesture.Tap().runOnJS(true).onStart(selectPoint),
  );
  const axisFont = {
    fill: colors.textSecondary,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.caption.fontSize,
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        aria-hidden
        collapsable={false}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.chart}
      >
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            {ticks.map((tick) => (
              <G key={tick}>
                <Line
                  x1={plotLeft}
                  x2={width}
                  y1={getY(tick)}
                  y2={getY(tick)}
                  stroke={colors.border}
                />
                <SvgText x={0} y={getY(tick) + 4} {...axisFont}>
                  {formatNumber(tick)}
                </SvgText>
              </G>
            ))}
            {LABEL_ANCHORS.map((anchor, index) => (
              <SvgText
                key={anchor}
                x={plotLeft + (plotWidth * index) / 2}
                y={HEIGHT - 4}
                textAnchor={anchor}
                {...axisFont}
              >
                {axisLabels[index]}
              </SvgText>
            ))}
            {series.map(({ name, values, color, dashes }) => (
              <Polyline
                key={name}
                points={values.map((value, index) => `${getX(index)},${getY(value)}`).join(" ")}
                fill="none"
                stroke={color}
                strokeWidth={2.5}
                strokeDasharray={dashes}
                strokeLinejoin="round"
              />
            ))}
            {selectedIndex !== null && (
              <G>
                <Line
                  x1={getX(selectedIndex)}
                  x2={getX(selectedIndex)}
                  y1={0}
                  y2={PLOT_BOTTOM}
                  stroke={colors.inputBorder}
                />
                {series.map(({ name, values, color }) => (
                  <Circle
                    key={name}
                    cx={getX(selectedIndex)}
                    cy={getY(values[selectedIndex] ?? 0)}
                    r={POINT_RADIUS}
                    fill={color}
                    stroke={colors.card}
                    strokeWidth={2}
                  />
                ))}
              </G>
            )}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
