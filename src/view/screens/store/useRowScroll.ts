import { useRef, type Ref } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { SPACING } from '../../../design-system';
import type { Settings, SettingsChanges } from './settingsForm';
import type { RowErrors } from './useSettingsForm';

/** The props of each section of the settings form. */
export interface SectionProps {
  settings: Settings;
  errors: RowErrors;
  today: string;
  isDisabled: boolean;
  onChange: (changes: SettingsChanges) => void;
  getRowRef: (row: string) => Ref<View>;
}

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
