import { useLayoutEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../../theme';
import { paintLegend } from './paintLegend';

function follow(pen, lines) {
  pen.beginPath();
  for (const line of lines) {
    pen.moveTo(line[0], line[1]);
    for (let at = 2; at < line.length; at += 2) pen.lineTo(line[at], line[at + 1]);
  }
}

const KINDS = {
  boxes(pen, { boxes }, scale) {
    // On a zoomed page, a box's edges would otherwise blur between the screen's pixels.
    const snap = place => Math.round(place * scale) / scale;
    const size = length => Math.max(snap(length), 1 / scale);
    for (const [left, top, width, height] of boxes) pen.fillRect(snap(left), snap(top), size(width), size(height));
  },
  areas(pen, { lines }) {
    follow(pen, lines);
    pen.fill();
  },
  lines(pen, { lines, color, width = 1, isRound, dash = [] }) {
    pen.strokeStyle = color;
    pen.lineWidth = width;
    pen.lineCap = isRound ? 'round' : 'butt';
    pen.lineJoin = isRound ? 'round' : 'bevel';
    pen.setLineDash(dash);
    follow(pen, lines);
    pen.stroke();
  },
  tab(pen, { box, radius }) {
    pen.beginPath();
    pen.roundRect(...box, radius);
    pen.fill();
  },
  texts(pen, { labels, align, font, size }) {
    pen.font = `${size}px ${font}`;
    pen.textAlign = align;
    for (const { x, y, text } of labels) pen.fillText(text, x, y);
  },
  legend: paintLegend,
};

function paint(canvas, layers, { background, scale }) {
  // An opaque canvas is copied to the screen, and not blended with the page.
  const pen = canvas.getContext('2d', { alpha: false });
  pen.setTransform(scale, 0, 0, scale, 0, 0);
  pen.fillStyle = background;
  pen.fillRect(0, 0, canvas.width, canvas.height);
  for (const { marks, width, height } of layers) {
    pen.save();
    pen.beginPath();
    pen.rect(0, 0, Math.round(width * scale) / scale, Math.round(height * scale) / scale);
    pen.clip();
    for (const mark of marks) {
      if (mark.color) pen.fillStyle = mark.color;
      pen.globalAlpha = mark.opacity ?? 1;
      KINDS[mark.kind](pen, mark, scale);
    }
    pen.restore();
  }
}

/** Paints the `layers` of `useLayers` on one canvas. As SVG, every step of a pan would be parsed and laid out first. */
export function Picture({ layers, width, height }) {
  const canvas = useRef(null);
  const background = useTheme().colors.page;
  const { scale } = useWindowDimensions();
  const pixels = { width: Math.round(width * scale), height: Math.round(height * scale) };

  useLayoutEffect(() => {
    const repaint = () => paint(canvas.current, layers, { background, scale });
    repaint();
    // Painted words keep the stand-in typeface until they are painted again.
    document.fonts.addEventListener('loadingdone', repaint);
    return () => document.fonts.removeEventListener('loadingdone', repaint);
  }, [layers, background, scale]);

  return <canvas ref={canvas} {...pixels} style={{ width: pixels.width / scale, height: pixels.height / scale }} />;
}
