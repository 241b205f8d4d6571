import { StyleSheet } from 'react-native';
import Gradient from '../../components/Gradient';
import Icon from '../../components/Icon';
import { Across, Down } from '../../components/Layout';
import Txt from '../../components/Txt';

export default function TierHeading({ title, subtitle }) {
  return (
    <Across gap={12}>
      <Gradient name="signature" style={styles.emblem}>
        <Icon name="diamond" size={22} color="onFill" />
      </Gradient>
      <Down grow gap={0}>
        <Txt kind="heading" role="heading" aria-level={2}>
          {title}
        </Txt>
        <Txt kind="caption">{subtitle}</Txt>
      </Down>
    </Across>
  );
}

const styles = StyleSheet.create({
  emblem: { width: 44, height: 44, borderRadius: 14, alignItems: 'center', justifyContent: 'center' },
});
