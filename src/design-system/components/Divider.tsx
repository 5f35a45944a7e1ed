import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';

export function Divider() {
  return (
    <View
      style={[styles.divider, { backgroundColor: useTheme().colors.border }]}
    />
  );
}

const styles = StyleSheet.create({ divider: { height: 1 } });
