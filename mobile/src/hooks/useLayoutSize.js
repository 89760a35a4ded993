import { useState } from 'react'

/** Returns a view's measured size and the `onLayout` handler that updates it. */
export function useLayoutSize(initialSize = { width: 0, height: 0 }) {
  const [size, setSize] = useState(initialSize)

  function handleLayout({ nativeEvent: { layout } }) {
    // A view on a hidden tab reports a width of 0, and keeps its last size.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height })
  }

  return [size, handleLayout]
}
