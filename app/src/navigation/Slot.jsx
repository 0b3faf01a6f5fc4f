import { ErrorBoundary } from './ErrorBoundary';
import { LazyBoundary } from './lazy';
import { slotEntries } from './registry';

/** Renders the `component` of each entry in a slot whose `when(props)` holds, passing on its other props. */
export function Slot({ name, ...props }) {
  return slotEntries(name, props).map(({ key, component: Component }) => (
    <ErrorBoundary key={`${key} ${props.account?.id}`} quiet>
      <LazyBoundary>
        <Component {...props} />
      </LazyBoundary>
    </ErrorBoundary>
  ));
}
