import type { ComponentProps } from 'react';
import { ErrorBoundary } from '../view/elements/ErrorBoundary';

/** A navigator's `screenLayout`. It confines a render error to its screen, so that alerts and the other screens keep working. */
export function renderScreenLayout({
  navigation,
  children,
}: ComponentProps<typeof ErrorBoundary>) {
  return <ErrorBoundary navigation={navigation}>{children}</ErrorBoundary>;
}
