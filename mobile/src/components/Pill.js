import { StyleSheet, View } from 'react-native';
import { PILL, tint, useColors } from '../theme';
import Icon from './Icon';
import Txt from './Txt';

/** A small label that cannot be pressed, such as a role or "Beta". */
export default function Pill({ text, icon, color = 'violet', style }) {
  const colors = useColors();
  return (
    <View
      style={[styles.pill, { backgroundColor: colors.page, borderColor: tint(colors[color], 0.45) }, style]}
    >
      {icon && <Icon name={icon} size={12} color={color} />}
      <Txt size={11} weight="700" color={color}>
        {text}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: PILL,
    borderWidth: 1,
    paddingHorizontal: 8,
    paddingVertical: 2,
  },
});
