import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import Icon from '../../../components/Icon';
import { Down } from '../../../components/Layout';
import Tap from '../../../components/Tap';
import Txt from '../../../components/Txt';
import { useCan } from '../../../hooks/useFamily';
import { t } from '../../../i18n';
import { PILL, themed, useTextScale } from '../../../theme';
import { formatPersonName } from '../../../utils/persons';
import PersonAvatar from '../PersonAvatar';
import { listRelativeGroups } from './relativeGroups';

const AVATAR_SIZE = 68;
const TILE_WIDTH = 80;

function Tile({ label, title, subtitle, color = 'heading', onPress, children }) {
  const styles = useStyles();
  const width = TILE_WIDTH * Math.max(1, useTextScale());
  return (
    <Tap label={label} style={[styles.tile, { width }]} onPress={onPress}>
      {children}
      <Txt size={13} weight="600" color={color} center numberOfLines={2} style={styles.name}>
        {title}
      </Txt>
      {subtitle && (
        <Txt size={11} color="supporting" center>
          {subtitle}
        </Txt>
      )}
    </Tap>
  );
}

function TileRow({ heading, children }) {
  const styles = useStyles();
  return (
    <Down gap={8}>
      <Txt kind="label" role="heading" aria-level={2} style={styles.heading}>
        {heading}
      </Txt>
      <ScrollView horizontal contentContainerStyle={styles.tiles}>
        {children}
      </ScrollView>
    </Down>
  );
}

export default function Relatives({ person: { id: personId }, tree }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const canEditTree = useCan('editTree');
  const groups = listRelativeGroups(tree, personId);

  const renderAddSlot = ({ name, addRouteName }) => (
    <Tile
      key={name}
      color="violet"
      label={t(`relative.add.${name}`)}
      title={t(`relative.add.${name}`)}
      onPress={() => navigation.navigate(addRouteName, { personId })}
    >
      <View style={styles.addSlot}>
        <Icon name="add" size={26} color="violet" />
      </View>
    </Tile>
  );

  const renderRelative = ({ person, termText }) => (
    <Tile
      key={person.id}
      label={`${formatPersonName(person)}, ${termText}`}
      title={formatPersonName(person)}
      subtitle={termText}
      onPress={() => navigation.push('Person', { personId: person.id })}
    >
      <PersonAvatar ring person={person} size={AVATAR_SIZE} />
    </Tile>
  );

  return (
    <>
      {canEditTree && <TileRow heading={t('tree.add')}>{groups.map(renderAddSlot)}</TileRow>}
      {groups
        .filter(({ relatives }) => relatives.length > 0)
        .map(({ name, relatives }) => (
          <TileRow key={name} heading={t(`relative.group.${name}`)}>
            {relatives.map(renderRelative)}
          </TileRow>
        ))}
    </>
  );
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
