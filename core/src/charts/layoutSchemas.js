import { z } from 'zod';
import { DRAWING_TOOLS } from './drawingTools.js';
import { readSpec, writeSpec } from './indicatorSpec.js';
import { MAX_DRAWINGS, MAX_INDICATORS } from './layout.js';

const MAX_NOTE_LENGTH = 80;
const MOST_REMOVED = 2000;
const FARTHEST_MS = 8e15;
const FARTHEST_PRICE = 1e15;

const indicatorSchema = z
  .string()
  .max(60)
  .transform((spec, context) => {
    const { indicator, values, problem } = readSpec(spec);
    if (problem) context.addIssue(problem);
    return problem ? z.NEVER : writeSpec(indicator, values);
  });

export const noteSchema = z
  .string()
  .trim()
  .min(1, 'Enter some text')
  .max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters`);

// An anchor is a place on a picture and never money, so it holds plain numbers.
const anchorSchema = z.object({
  ts: z.int().min(-FARTHEST_MS).max(FARTHEST_MS).describe('Milliseconds since 1970'),
  price: z.number().min(-FARTHEST_PRICE).max(FARTHEST_PRICE),
});

const drawingId = z.string().regex(/^[\w-]{1,40}$/);

export const drawingSchema = z
  .object({
    id: drawingId,
    tool: z.enum([...DRAWING_TOOLS.keys()]),
    points: z.array(anchorSchema),
    text: noteSchema.optional(),
  })
  .refine(({ tool, points }) => points.length === DRAWING_TOOLS.get(tool).pointCount, {
    path: ['points'],
    message: 'has the wrong number of points for its tool',
  });

export const layoutSchema = z.object({
  indicators: z
    .array(indicatorSchema)
    .max(MAX_INDICATORS, `A chart can have at most ${MAX_INDICATORS} active indicators`)
    .refine(specs => new Set(specs).size === specs.length, 'That indicator is already on the chart'),
  drawings: z
    .array(drawingSchema)
    .max(MAX_DRAWINGS, `A chart can have at most ${MAX_DRAWINGS} drawings`)
    .refine(
      drawings => new Set(drawings.map(({ id }) => id)).size === drawings.length,
      'Each drawing needs its own id',
    ),
});

export const layoutEditSchema = z.strictObject({
  as_of: z.iso
    .datetime({ offset: true })
    .optional()
    .describe('From the layout that was edited. Drawings are rescaled for any split since.'),
  add_indicators: z.array(indicatorSchema).max(MAX_INDICATORS).default([]),
  remove_indicators: z.array(indicatorSchema).max(MOST_REMOVED).default([]),
  put_drawings: z.array(drawingSchema).max(MAX_DRAWINGS).default([]).describe('Each replaces any that has its id'),
  remove_drawings: z.array(drawingId).max(MOST_REMOVED).default([]),
});
