// Runs in the page. A canvas keeps only pixels, so this notes what it was last asked to paint.
function notePainting() {
  const pen = CanvasRenderingContext2D.prototype;
  for (const name of ['setTransform', 'fillRect', 'fillText', 'moveTo', 'lineTo']) {
    const paint = pen[name];
    pen[name] = function noted(...values) {
      if (name === 'setTransform') this.canvas.painted = [];
      else this.canvas.painted.push({ name, values, opacity: this.globalAlpha, font: this.font });
      paint.apply(this, values);
    };
  }
}

export const watchPainting = page => page.addInitScript(notePainting);

/** Each `{ name, values, opacity, font }` of the chart's last painting. */
export const paintedOn = page => page.locator('canvas').evaluate(canvas => canvas.painted);
