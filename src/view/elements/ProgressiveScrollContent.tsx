import {
  createContext,
  startTransition,
  useContext,
  useLayoutEffect,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import type { ScrollView } from 'react-native';
import { SPACING } from '../../design-system';
import { ScrollContent, type ScrollContentProps } from './ScrollContent';

const IsFirstPassContext = createContext(false);

/** Marks the trailing children of a ProgressiveScrollContent, which are likely to be outside its viewport. */
export function DeferredContent({ children }: PropsWithChildren) {
  return useContext(IsFirstPassContext) ? null : children;
}

/**
 * A ScrollContent that mounts its DeferredContent in a second pass: after the first frame if the other
 * children fill the viewport, and otherwise before it, so that nothing visible appears late.
 */
export function ProgressiveScrollContent({
  onRefresh,
  children,
}: Omit<ScrollContentProps, 'ref'>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const [isFirstPass, setIsFirstPass] = useState(true);

  useLayoutEffect(() => {
    const viewport = scrollViewRef.current?.getNativeScrollRef();
    // scrollHeight includes the content's bottom padding.
    if (
      viewport &&
      viewport.scrollHeight - SPACING.lg > viewport.clientHeight
    ) {
      startTransition(() => setIsFirstPass(false));
    } else {
      setIsFirstPass(false);
    }
  }, []);

  return (
    <ScrollContent ref={scrollViewRef} onRefresh={onRefresh}>
      <IsFirstPassContext value={isFirstPass}>{children}</IsFirstPassContext>
    </ScrollContent>
  );
}
