const slots = new Map();
const NOTHING = [];

export const screens = [];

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
  const entries = slots.get(name) ?? NOTHING;
  return props ? entries.filter(({ when }) => !when || when(props)) : entries;
}
