import { Suspense } from 'react';
import { ErrorBoundary } from './ErrorBoundary';
import { slotEntries } from './registry';

/** Renders the `component` of each entry in a slot whose `when(props)` holds, passing on its other props. */
export function Slot({ name, ...props }) {
  return slotEntries(name, props).map(({ key, component: Component }) => (
    <ErrorBoundary key={key} quiet>
      <Suspense>
        <Component {...props} />
      </Suspense>
    </ErrorBoundary>
  ));
}
