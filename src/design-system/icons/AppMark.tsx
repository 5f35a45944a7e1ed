import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { StyleSheet, View } from 'react-native';
import { GradientFill } from '../components/GradientFill';
import { useTheme } from '../theme';
import { RADIUS } from '../tokens';

export function AppMark() {
  const { colors } = useTheme();
  return (
    <View style={styles.mark} aria-hidden>
      <GradientFill stops={colors.summaryGradient} />
      <View>
        <ShoppingBasket size={38} color={colors.accent} strokeWidth={2} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 72,
    height: 72,
    borderRadius: RADIUS.header,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
