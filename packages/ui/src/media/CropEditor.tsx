import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";

import { palettes, spacing } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { moveCorner, toPixelRectangle, type Corner, type CropArea, type Size } from "./cropArea";

const corners: Corner[] = [
  { vertical: "top", horizontal: "left" },
  { vertical: "top", horizontal: "right" },
  { vertical: "bottom", horizontal: "left" },
  { vertical: "bottom", horizontal: "right" },
];

/** Keeps the handles clear of the system's back gesture at the screen's edges. */
const MARGIN = spacing.xxl + spacing.xs;
/** How far a screen reader's swipe moves a corner, as a fraction of the image. */
const ACCESSIBILITY_STEP = 0.05;

export interface CropEditorProps {
  uri: string;
  imageSize: Size;
  area: CropArea;
  onChange: (update: (area: CropArea) => CropArea) => void;
}

/** Fills its parent with a photo, and a crop frame whose corners can be dragged. */
export function CropEditor({ uri, imageSize, area, onChange }: CropEditorProps) {
  const { palette } = useTheme();
  const [bounds, setBounds] = useState<Size>({ width: 0, height: 0 });
  const scale = Math.max(
    Math.min((bounds.width - 2 * MARGIN) / imageSize.width, (bounds.height - 2 * MARGIN) / imageSize.height),
    0,
  );
  const size = { width: imageSize.width * scale, height: imageSize.height * scale };
  const frame = toPixelRectangle(area, size);
  // One view dims all four sides: its borders cover everything outside the frame.
  const scrim = {
    borderColor: palettes.dark.scrim,
    borderLeftWidth: frame.left,
    borderTopWidth: frame.top,
    borderRightWidth: (1 - area.right) * size.width,
    borderBottomWidth: (1 - area.bottom) * size.height,
  };

  return (
    <View style={styles.container} onLayout={(event) => setBounds(event.nativeEvent.layout)}>
      {/* The padding keeps each handle inside its parent, where Android delivers touches. */}
      <View style={styles.stage}>
        <View style={size}>
          <Image
            source={{ uri }}
            style={StyleSheet.absoluteFill}
            cachePolicy="memory"
            accessibilityLabel="Photo of the page"
          />
          <View style={[StyleSheet.absoluteFill, scrim]} />
          <View style={[styles.frame, frame, { borderColor: palette.primary }]} />
        </View>
        {corners.map((corner) => (
          <CornerHandle key={corner.vertical + corner.horizontal} {...{ corner, area, size, onChange }} />
        ))}
      </View>
    </View>
  );
}

interface CornerHandleProps extends Pick<CropEditorProps, "area" | "onChange"> {
  corner: Corner;
  size: Size;
}

function CornerHandle({ corner, area, size, onChange }: CornerHandleProps) {
  const { palette } = useTheme();
  const moveBy = (deltaX: number, deltaY: number) => onChange((current) => moveCorner(current, corner, deltaX, deltaY));
  const pan = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onUpdate: ({ changeX, changeY }) => moveBy(changeX / size.width, changeY / size.height),
  });

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="slider"
        aria-label={`Crop, ${corner.vertical} ${corner.horizontal} corner`}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const inwardStep = nativeEvent.actionName === "increment" ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
          moveBy(
            corner.horizontal === "left" ? inwardStep : -inwardStep,
            corner.vertical === "top" ? inwardStep : -inwardStep,
          );
        }}
        style={[
          styles.handle,
          { left: area[corner.horizontal] * size.width, top: area[corner.vertical] * size.height },
        ]}
      >
        <View style={[styles.knob, { backgroundColor: palette.primary, borderColor: palette.surface }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "center" },
  stage: { position: "absolute", padding: spacing.target / 2 },
  frame: { position: "absolute", borderWidth: 2 },
  handle: {
    position: "absolute",
    width: spacing.target,
    height: spacing.target,
    alignItems: "center",
    justifyContent: "center",
  },
  knob: { width: spacing.xl, height: spacing.xl, borderRadius: spacing.md, borderWidth: 3 },
});
