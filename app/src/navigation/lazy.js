import { lazy } from 'react';

/** React.lazy for a named export: `lazyNamed(() => import('./HomeScreen'), 'HomeScreen')`. */
export const lazyNamed = (load, name) => lazy(async () => ({ default: (await load())[name] }));
