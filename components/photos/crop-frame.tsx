import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { DARK_COLORS, INK, LIGHT_COLORS } from "@/constants/colors";
import { RADII, TOUCH_TARGET } from "@/constants/layout";
import {
  CORNER_EDGES,
  type CropArea,
  type CropCorner,
  type CropOffset,
  moveCropArea,
  moveCropCorner,
} from "@/domain/crop";
import type { ImageSize } from "@/domain/photo-size";
import { useTranslation } from "@/hooks/use-translation";

const CORNERS = Object.keys(CORNER_EDGES) as CropCorner[];
const ACCESSIBILITY_STEP = 0.05;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

type CropFrameProps = {
  /** The size of the image on the screen. */
  size: ImageSize;
  area: CropArea;
  onChange: (updateArea: (area: CropArea) => CropArea) => void;
  /** The image. */
  children: ReactNode;
};

/** A frame over an image, which the user moves and resizes by its corners. */
export function CropFrame({ size: { width, height }, area, onChange, children }: CropFrameProps) {
  const t = useTranslation();

  function createDrag(move: (area: CropArea, offset: CropOffset) => CropArea) {
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onChange(({ changeX, changeY }) =>
        onChange((current) => move(current, { x: changeX / width, y: changeY / height })),
      );
  }

  function stepCorner(corner: CropCorner, actionName: string): void {
    const [xEdge, yEdge] = CORNER_EDGES[corner];
    const step = actionName === "increment" ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
    const offset = { x: xEdge === "right" ? step : -step, y: yEdge === "bottom" ? step : -step };
    onChange((current) => moveCropCorner(current, corner, offset));
  }

  const insets = {
    left: area.left * width,
    top: area.top * height,
    right: (1 - area.right) * width,
    bottom: (1 - area.bottom) * height,
  };
  const shadeWidths = {
    borderLeftWidth: insets.left,
    borderTopWidth: insets.top,
    borderRightWidth: insets.right,
    borderBottomWidth: insets.bottom,
  };

  return (
    <View style={styles.container}>
      <View style={{ width, height }}>{children}</View>
      <View style={[styles.shade, shadeWidths]}>
        <GestureDetector gesture={createDrag(moveCropArea)}>
          <View style={styles.frame} />
        </GestureDetector>
      </View>
      {CORNERS.map((corner) => {
        const [xEdge, yEdge] = CORNER_EDGES[corner];
        return (
          <GestureDetector
            key={corner}
            gesture={createDrag((current, offset) => moveCropCorner(current, corner, offset))}
          >
            <View
              accessible
              role="slider"
              aria-label={t(`editor.crop.corner.${corner}`)}
              aria-valuenow={Math.round(area[xEdge] * 100)}
              accessibilityActions={ACCESSIBILITY_ACTIONS}
              onAccessibilityAction={(event) => stepCorner(corner, event.nativeEvent.actionName)}
              style={[styles.handle, { [xEdge]: insets[xEdge], [yEdge]: insets[yEdge] }]}
            >
              <View style={styles.knob} />
            </View>
          </GestureDetector>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Android delivers no touch to a handle outside its parent.
  container: { padding: TOUCH_TARGET / 2 },
  shade: { position: "absolute", inset: TOUCH_TARGET / 2, borderColor: DARK_COLORS.backdrop },
  frame: { flex: 1, borderWidth: 2, borderColor: INK.text },
  handle: {
    position: "absolute",
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
  knob: {
    width: 26,
    height: 26,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: INK.text,
    backgroundColor: LIGHT_COLORS.primary,
  },
});
