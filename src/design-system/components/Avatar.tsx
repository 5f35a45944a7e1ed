import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { RADIUS, SIZE } from '../tokens';
import { Text } from './Text';

function getInitials(name: string): string {
  const [first, second] = name
    .trim()
    .split(/\s+/)
    .map(word => [...word]);
  return (second ? [first[0], second[0]] : first.slice(0, 2))
    .join('')
    .toUpperCase();
}

export function Avatar({ name }: { name: string }) {
  const { info } = useTheme().colors.tones;
  return (
    <View
      style={[styles.avatar, { backgroundColor: info.background }]}
      aria-hidden
    >
      <Text variant="label" color="link" maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
