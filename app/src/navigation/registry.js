import { PATHS } from '@brolga/core/paths';
import { lazyNamed } from './lazy';
import { SLOTS } from './slots';

const slots = new Map(SLOTS.map(name => [name, []]));

export const screens = [];

/** Declares the screen at one of core's paths. For 'editPlan', `load` imports the file that exports EditPlanScreen. */
export function screen(name, title, load, more) {
  if (!PATHS[name]) throw new Error(`There is no path named ${name}`);
  const component = lazyNamed(load, `${name[0].toUpperCase()}${name.slice(1)}Screen`);
  return { name, path: PATHS[name], title, component, ...more };
}

/** Takes in the features' manifests, once, before the first render. */
export function registerFeatures(features) {
  for (const feature of Object.values(features)) {
    screens.push(...(feature.screens ?? []));
    for (const [name, entries] of Object.entries(feature.slots ?? {})) {
      slots.set(
        name,
        [...slotEntries(name), ...entries].sort((a, b) => (a.order ?? 50) - (b.order ?? 50)),
      );
    }
  }
}

/** What the features put in a slot, in order. Given `props`, only the entries whose `when(props)` holds. */
export function slotEntries(name, props) {
  const entries = slots.get(name);
  if (!entries) throw new Error(`There is no slot named ${name}`);
  return props ? entries.filter(({ when }) => !when || when(props)) : entries;
}
