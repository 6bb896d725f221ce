// Blocks flow down the pages: each draws at `doc.y` and moves it below itself.

import { drawLine, wrapText } from './text.js';
import { COLORS, FRAME, TEXT_STYLES } from './theme.js';

const SECTION_GAP = 22;
const HEADING_HEIGHT = 27;
const PARAGRAPH_GAP = 7;
const NOTE_HEIGHT = 34;

/** Starts a new page unless `height` fits on this one. */
export function ensureSpace({ doc }, height) {
  if (doc.y + height > FRAME.bottom) {
    doc.addPage();
    doc.y = FRAME.top;
  }
}

/** Reserves `height` on one page, and calls `draw` with the top of that space. */
export function addBlock(canvas, height, draw) {
  ensureSpace(canvas, height);
  const top = canvas.doc.y;
  draw(top);
  canvas.doc.y = top + height;
}

export function addGap({ doc }, height) {
  doc.y += height;
}

/** The heading stays on the same page as the next `contentHeight` points. */
export function addHeading(canvas, text, contentHeight = NOTE_HEIGHT) {
  addGap(canvas, SECTION_GAP);
  ensureSpace(canvas, HEADING_HEIGHT + contentHeight);
  addBlock(canvas, HEADING_HEIGHT, (y) =>
    drawLine(canvas, text, { x: FRAME.left, y, style: TEXT_STYLES.heading }),
  );
}

export function addText(canvas, text, style = TEXT_STYLES.body) {
  for (const line of wrapText(canvas, text, { style, width: FRAME.width })) {
    if (line) {
      addBlock(canvas, style.lineHeight, (y) => drawLine(canvas, line, { x: FRAME.left, y, style }));
    } else {
      addGap(canvas, PARAGRAPH_GAP);
    }
  }
}

/** Adds a section that has no records, with the one-line `message`. */
export function addEmptySection(canvas, title, message) {
  const style = { ...TEXT_STYLES.caption, size: 10, lineHeight: NOTE_HEIGHT };
  addHeading(canvas, title);
  addBlock(canvas, NOTE_HEIGHT, (y) => {
    canvas.doc.roundedRect(FRAME.left, y, FRAME.width, NOTE_HEIGHT, 10).fill(COLORS.background);
    drawLine(canvas, message, { x: FRAME.left + 14, y, style });
  });
}

export function drawRule({ doc }, y, startX = FRAME.left, endX = FRAME.right) {
  doc.moveTo(startX, y).lineTo(endX, y).lineWidth(0.75).stroke(COLORS.border);
}
