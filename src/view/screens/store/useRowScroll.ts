import { useRef } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { SPACING } from '../../../design-system';

/** Scrolls to a row that was registered through `getRowRef`. `contentRef` wraps all the rows. */
export function useRowScroll() {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const rowViews = useRef(new Map<string, View | null>());

  const getRowRef = (row: string) => (view: View | null) => {
    rowViews.current.set(row, view);
  };

  function scrollToRow(row: string): void {
    if (contentRef.current) {
      rowViews.current
        .get(row)
        ?.measureLayout(contentRef.current, (_left, top) =>
          scrollRef.current?.scrollTo({ y: Math.max(0, top - SPACING.xxl) }),
        );
    }
  }

  return { scrollRef, contentRef, getRowRef, scrollToRow };
}
