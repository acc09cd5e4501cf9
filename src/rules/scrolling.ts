/** A vertical extent in the coordinates of a scroll view's content. */
export interface VerticalSpan {
  top: number;
  height: number;
}

/** Room for a field's label above its input, and for its error below. */
const FIELD_MARGIN = 48;

/** Returns the scroll offset nearest to `viewport.top` at which all of `input` is visible. */
export function getRevealOffset(input: VerticalSpan, viewport: VerticalSpan): number {
  const margin = Math.min(FIELD_MARGIN, Math.max(0, (viewport.height - input.height) / 2));
  const maxOffset = input.top - margin;
  const minOffset = input.top + input.height + margin - viewport.height;
  return Math.max(0, minOffset, Math.min(maxOffset, viewport.top));
}
