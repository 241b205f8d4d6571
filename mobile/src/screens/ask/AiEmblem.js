import { StyleSheet } from 'react-native';
import Gradient from '../../components/Gradient';
import Icon from '../../components/Icon';

export default function AiEmblem({ size = 40 }) {
  return (
    <Gradient name="ai" style={[styles.emblem, { width: size, height: size, borderRadius: size * 0.3 }]}>
      <Icon name="sparkles" size={size / 2} color="onFill" />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center', justifyContent: 'center' },
});
