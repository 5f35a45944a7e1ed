import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  Button,
  Column,
  EmptyState,
  PageBackground,
  SIZE,
  SPACING,
  useAnnouncement,
} from '../../design-system';

interface ErrorBoundaryProps {
  /** The navigation of the screen that the boundary wraps, if any. */
  navigation?: { canGoBack(): boolean; goBack(): void };
}

/** Replaces children that throw while rendering with a message, and mounts them again on Retry. React logs the error. */
export class ErrorBoundary extends Component<
  PropsWithChildren<ErrorBoundaryProps>
> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <ErrorFallback
        navigation={this.props.navigation}
        onRetry={() => this.setState({ hasError: false })}
      />
    ) : (
      this.props.children
    );
  }
}

function ErrorFallback({
  navigation,
  onRetry,
}: ErrorBoundaryProps & { onRetry: () => void }) {
  const { t } = useTranslation();
  const title = t('common.renderFailed');
  useAnnouncement(title);
  return (
    <View style={styles.page}>
      <PageBackground />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title={title}
          message={t('common.renderFailedMessage')}
          action={
            <Column gap="sm">
              <Button label={t('common.retry')} onPress={onRetry} />
              {navigation?.canGoBack() && (
                <Button
                  variant="secondary"
                  label={t('common.goBack')}
                  onPress={() => navigation.goBack()}
                />
              )}
            </Column>
          }
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SIZE.tabBar,
  },
});
