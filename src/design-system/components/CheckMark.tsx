import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { Icon } from './Icon';

/** The box of a checkbox. The row around it is the control. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  const { colors } = useTheme();
  const fill = isChecked
    ? { backgroundColor: colors.positiveFill, borderColor: colors.positiveFill }
    : { borderColor: colors.controlBorder };
  return (
    <View style={[styles.box, fill]}>
      {isChecked && <Icon icon={Check} color="onFill" />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 32,
    height: 32,
    borderRadius: 10,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
