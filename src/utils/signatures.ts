/** Strokes are in this coordinate system, whatever the pad's size on screen. So is the PNG. */
export const SIGNATURE_WIDTH = 600;
export const SIGNATURE_HEIGHT = 300;

const MIN_INK_LENGTH = 20;

export type Stroke = { x: number; y: number }[];

const measureStroke = (stroke: Stroke) =>
  stroke.reduce((length, point, index) => {
    const previous = stroke[index - 1] ?? point;
    return length + Math.hypot(point.x - previous.x, point.y - previous.y);
  }, 0);

/** A tap leaves a dot, which is not a signature. */
export const isSignatureBlank = (strokes: Stroke[]) =>
  strokes.reduce((length, stroke) => length + measureStroke(stroke), 0) < MIN_INK_LENGTH;

/** The first point is repeated, so that a single point draws a dot. */
export const buildStrokePath = (stroke: Stroke) => {
  'worklet';
  return stroke.map(({ x, y }, index) => `${index === 0 ? `M${x} ${y}` : ''}L${x} ${y}`).join('');
};
