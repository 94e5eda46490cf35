import { estimateLabelWidth } from "./labelWidth";

/** The label's border and its smallest padding, on both sides. */
const FRAME_WIDTH = 10;

// The text widths are sums of the font's advance widths, with one em for each ideograph.
it.each([
  ["Jordi · now", 63],
  ["Pau · last seen 2 min ago", 139],
  ["Maximiliano Wolfgang · 15 s", 154],
  ["MWM MOWGLI · now", 113],
  ["山田太郎 · now", 85],
])("fits %s, whose text is %i points wide, with at most 20 to spare", (text, textWidth) => {
  const spareWidth = estimateLabelWidth(text) - FRAME_WIDTH - textWidth;

  expect(spareWidth).toBeGreaterThanOrEqual(0);
  expect(spareWidth).toBeLessThanOrEqual(20);
});
