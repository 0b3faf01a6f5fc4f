export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

// Screens beneath the top one are hidden from screen readers.
const isShown = ({ props }) =>
  !props.accessibilityElementsHidden && props.importantForAccessibility !== 'no-hide-descendants';
const within = nodes => nodes.filter(isShown).flatMap(node => [node, ...within(node.children)]);
const textOf = node =>
  within([node])
    .map(({ props }) => props.text ?? '')
    .join('');

/** The native half of React Native's renderer. It keeps the tree that it is given, and lays nothing out. */
export function createDisplay() {
  let roots = [];
  let dispatch;

  const clone = (node, { props, children = node.children }) => ({
    ...node,
    props: { ...node.props, ...props },
    children: [...children],
  });

  const uiManager = {
    createNode: (tag, name, rootTag, props, handle) => ({ tag, name, props: { ...props }, handle, children: [] }),
    cloneNodeWithNewProps: (node, props) => clone(node, { props }),
    cloneNodeWithNewChildren: node => clone(node, { children: [] }),
    cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, { props, children: [] }),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child),
    completeRoot: (rootTag, set) => (roots = set),
    registerEventHandler: handler => (dispatch = handler),
  };

  function last(what, isWanted) {
    const node = within(roots).findLast(isWanted);
    if (!node) throw new Error(`The screen has no ${what}`);
    return node;
  }
  const send = ({ handle, tag }, event, payload) => dispatch(handle, event, { target: tag, ...payload });

  return {
    uiManager,
    texts: () => within(roots).flatMap(node => (node.name === 'RCTText' ? textOf(node) : [])),

    tap(words) {
      const node = last(words, each => each.name === 'RCTText' && textOf(each) === words);
      const touch = { identifier: 0, target: node.tag, pageX: 0, pageY: 0, timestamp: 0 };
      send(node, 'topTouchStart', { ...touch, touches: [touch], changedTouches: [touch] });
      send(node, 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] });
    },

    type(label, text) {
      const field = last(label, ({ name, props }) => name.includes('TextInput') && props.accessibilityLabel === label);
      send(field, 'topChange', { text, eventCount: 1 });
    },
  };
}
