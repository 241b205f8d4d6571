import { useNavigation } from '@react-navigation/native';
import Row from '../../components/Row';

/** A `Row` that navigates to `routeName`. */
export default function LinkRow({ routeName, ...rowProps }) {
  const navigation = useNavigation();
  return <Row {...rowProps} onPress={() => navigation.navigate(routeName)} />;
}
