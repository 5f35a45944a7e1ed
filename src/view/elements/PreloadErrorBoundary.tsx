import { Component, type PropsWithChildren } from 'react';

interface Props extends PropsWithChildren {
  isHidden: boolean;
}

interface State {
  isHidden: boolean;
  failure: { error: unknown } | null;
}

/**
 * Keeps a hidden view's render error from the screen's ErrorBoundary, which would show it in place of the list or of
 * another order. Once `isHidden` is false, it mounts `children` again and rethrows their errors.
 */
export class PreloadErrorBoundary extends Component<Props, State> {
  state: State = { isHidden: this.props.isHidden, failure: null };

  static getDerivedStateFromProps({ isHidden }: Props, state: State) {
    return isHidden === state.isHidden ? null : { isHidden, failure: null };
  }

  static getDerivedStateFromError(error: unknown) {
    return { failure: { error } };
  }

  render() {
    const { isHidden, failure } = this.state;
    if (failure && !isHidden) {
      throw failure.error;
    }
    return failure ? null : this.props.children;
  }
}
