import { StyleSheet, View } from 'react-native';
import useIsLargeText from '../hooks/useIsLargeText';
import Icon from './Icon';
import IconTile from './IconTile';
import { Down } from './Layout';
import Tap from './Tap';
import Txt from './Txt';

/** A line of a list or of settings: an `icon` or `leading`, a `title` and `detail`, then a `value` or `trailing`. */
export default function Row({
  icon,
  color,
  leading,
  title,
  detail,
  value,
  trailing,
  danger,
  label = title,
  style,
  ...tap
}) {
  const isValueBelow = useIsLargeText();
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} color={danger ? 'negative' : color} />)}
      <Down grow gap={1}>
        <Txt kind="row" color={danger ? 'negative' : 'heading'}>
          {title}
        </Txt>
        {Boolean(detail) && <Txt kind="caption">{detail}</Txt>}
        {Boolean(value) && isValueBelow && (
          <Txt size={13} weight="600">
            {value}
          </Txt>
        )}
      </Down>
      {Boolean(value) && !isValueBelow && (
        <Txt size={13} color="supporting" style={styles.value}>
          {value}
        </Txt>
      )}
      {trailing === undefined && tap.onPress ? (
        <Icon name="chevron-forward" size={18} color="faint" />
      ) : (
        trailing
      )}
    </>
  );
  if (!tap.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Tap label={[label, detail, value].filter(Boolean).join(', ')} style={[styles.row, style]} {...tap}>
      {content}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 15, paddingVertical: 12 },
  value: { maxWidth: '35%', textAlign: 'right' },
});
