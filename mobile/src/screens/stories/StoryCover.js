import { StyleSheet } from 'react-native';
import { personOf } from '@porchlight/core/tree';
import Gradient from '../../components/Gradient';
import Txt from '../../components/Txt';
import useTree from '../../hooks/useTree';
import { formatLifespan, formatPersonName } from '../../utils/persons';
import PersonAvatar from '../tree/PersonAvatar';

/** Falls back to `personName` if `personId` is no longer in the tree. */
export default function StoryCover({ personId, personName, height = 200 }) {
  const { tree } = useTree();
  const person = (tree && personOf(tree, personId)) ?? { id: personId, givenName: personName };
  const lifespan = formatLifespan(person);
  return (
    <Gradient name="dusk" style={[styles.cover, { minHeight: height }]}>
      <PersonAvatar ring person={person} size={height / 2} />
      <Txt kind="heading" color="onFill" center>
        {formatPersonName(person)}
      </Txt>
      {lifespan !== '' && (
        <Txt size={13} color="onFill" center>
          {lifespan}
        </Txt>
      )}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', gap: 4, padding: 16, borderRadius: 24 },
});
