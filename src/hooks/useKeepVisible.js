import {createContext, useCallback, useContext, useEffect, useRef} from 'react';

import {getNearestScrollOffset} from '../core/scrollOffset';
import {SPACING} from '../theme/tokens';

/** Holds the enclosing `Screen`'s `keepVisible`, or `null`. */
export const KeepVisibleContext = createContext(null);

/**
 * Scrolls the screen to the view in `viewRef` whenever `trigger` changes to a truthy
 * value. When the keyboard resizes the screen, it scrolls to the latest such view.
 */
export function useKeepVisible(viewRef, trigger) {
  const keepVisible = useContext(KeepVisibleContext);

  useEffect(() => {
    if (trigger) {
      return keepVisible?.(viewRef.current);
    }
  }, [keepVisible, trigger, viewRef]);
}

/** The scroll view's side. `keepVisible(view)` returns a function that releases the view. */
export function useKeepVisibleScroller() {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const targetRef = useRef(null);
  const viewportRef = useRef({offset: 0, viewportHeight: Infinity});

  const scrollToTarget = useCallback(() => {
    targetRef.current?.measureLayout(
      contentRef.current,
      (left, top, width, height) => {
        // The content's top padding leaves a margin above the view; this adds one below.
        const bottom = top + height + 2 * SPACING.lg;
        const y = getNearestScrollOffset({...viewportRef.current, top, bottom});
        scrollViewRef.current?.scrollTo({y, animated: false});
      },
    );
  }, []);

  const keepVisible = useCallback(
    view => {
      targetRef.current = view;
      scrollToTarget();
      return () => {
        if (targetRef.current === view) {
          targetRef.current = null;
        }
      };
    },
    [scrollToTarget],
  );

  const scrollViewProps = {
    ref: scrollViewRef,
    scrollEventThrottle: 16,
    onScroll({nativeEvent}) {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout({nativeEvent}) {
      viewportRef.current.viewportHeight = nativeEvent.layout.height;
      scrollToTarget();
    },
  };
  return {scrollViewProps, contentRef, keepVisible};
}
