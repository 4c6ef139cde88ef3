import type { DOMAttributes, PointerEvent } from "react";
import { useState } from "react";

import type { Point } from "@/dev/stand-ins/map/camera";

const DRAG_THRESHOLD_PX = 4;
const NO_OFFSET: Point = { x: 0, y: 0 };

type DragOptions = { onDragEnd: (offset: Point) => void; onTap?: (event: PointerEvent) => void };
type Drag = { offset: Point; handlers: DOMAttributes<HTMLElement> };

export function useDrag({ onDragEnd, onTap }: DragOptions): Drag {
  const [origin, setOrigin] = useState<Point | null>(null);
  const [offset, setOffset] = useState(NO_OFFSET);

  function resetDrag() {
    setOrigin(null);
    setOffset(NO_OFFSET);
  }

  return {
    offset,
    handlers: {
      onPointerDown: (event) => {
        event.stopPropagation();
        event.currentTarget.setPointerCapture(event.pointerId);
        setOrigin({ x: event.clientX, y: event.clientY });
      },
      onPointerMove: (event) => {
        if (origin) setOffset({ x: event.clientX - origin.x, y: event.clientY - origin.y });
      },
      onPointerUp: (event) => {
        if (!origin) return;
        const finalOffset = { x: event.clientX - origin.x, y: event.clientY - origin.y };
        resetDrag();
        if (Math.hypot(finalOffset.x, finalOffset.y) > DRAG_THRESHOLD_PX) onDragEnd(finalOffset);
        else onTap?.(event);
      },
      onPointerCancel: resetDrag,
    },
  };
}
