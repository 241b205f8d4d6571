import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import Icon from '../../../components/Icon';
import { Down } from '../../../components/Layout';
import Tap from '../../../components/Tap';
import Txt from '../../../components/Txt';
import { useCan } from '../../../hooks/useFamily';
import { t } from '../../../i18n';
import { PILL, themed, useTextScale } from '../../../theme';
import { formatPersonName, formatShortName } from '../../../utils/persons';
import PersonAvatar from '../PersonAvatar';
import { listRelativeGroups } from './relativeGroups';

const AVATAR_SIZE = 68;
const TILE_WIDTH = 80;

function RelativeGroup({ personId, group: { name, addRouteName, relatives }, canAdd }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const tileStyle = [styles.tile, { width: TILE_WIDTH * Math.max(1, useTextScale()) }];

  return (
    <Down gap={8}>
      <Txt kind="label" role="heading" aria-level={2} style={styles.heading}>
        {t(`relative.group.${name}`)}
      </Txt>
      <ScrollView horizontal contentContainerStyle={styles.tiles}>
        {relatives.map(({ person, termText }) => (
          <Tap
            key={person.id}
            label={`${formatPersonName(person)}, ${termText}`}
            style={tileStyle}
            onPress={() => navigation.push('Person', { personId: person.id })}
          >
            <PersonAvatar ring person={person} size={AVATAR_SIZE} />
            <Txt size={13} weight="600" color="heading" center numberOfLines={1} style={styles.name}>
              {formatShortName(person)}
            </Txt>
            <Txt size={11} color="supporting" center>
              {termText}
            </Txt>
          </Tap>
        ))}
        {canAdd && (
          <Tap
            label={t(`relative.add.${name}`)}
            style={tileStyle}
            onPress={() => navigation.navigate(addRouteName, { personId })}
          >
            <View style={styles.addSlot}>
              <Icon name="add" size={26} color="violet" />
            </View>
            <Txt size={13} weight="600" color="violet" center style={styles.name}>
              {t('relative.addShort')}
            </Txt>
          </Tap>
        )}
      </ScrollView>
    </Down>
  );
}

export default function Relatives({ person, tree }) {
  const canEditTree = useCan('editTree');
  return listRelativeGroups(tree, person.id)
    .filter(({ relatives }) => canEditTree || relatives.length > 0)
    .map((group) => (
      <RelativeGroup key={group.name} personId={person.id} group={group} canAdd={canEditTree} />
    ));
}

const useStyles = themed((colors) => ({
  heading: { marginLeft: 4 },
  tiles: { gap: 6 },
  tile: { alignItems: 'center', justifyContent: 'flex-start' },
  name: { maxWidth: '100%', marginTop: 4 },
  addSlot: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.faint,
  },
}));
