import { createContext, useContext, useLayoutEffect, useRef } from 'react';
import { Platform, View } from 'react-native';

export const RowCount = createContext(0);

export const ORDERED_LIST = Platform.OS === 'web' && { dataSet: { list: true } };

/** Recycled rows stand in the page in any order. With page.css, this has Tab and screen readers follow the list's. */
const inOrder = (index, style) => Platform.OS === 'web' && { style: [style, { readingOrder: `${index}` }] };

/** A browser reports a row's size a moment late, and FlashList throws if the list has lost that row by then. */
export function ListCell({ index, onLayout, ...rest }) {
  const exists = index < useContext(RowCount);
  const shownIndex = useRef(null);
  useLayoutEffect(() => {
    shownIndex.current = exists ? index : null;
    return () => void (shownIndex.current = null);
  }, [exists, index]);
  return (
    <View
      onLayout={event => shownIndex.current === index && onLayout(event)}
      {...rest}
      {...inOrder(index, rest.style)}
    />
  );
}
