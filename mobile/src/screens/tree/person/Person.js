import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { canEditProfile } from '@porchlight/core/tree/access';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import Withheld from '../../../components/Withheld';
import { useMe } from '../../../hooks/useFamily';
import useMarkAlertsRead from '../../../hooks/useMarkAlertsRead';
import { t } from '../../../i18n';
import { formatShortName } from '../../../utils/persons';
import PersonStories from '../../stories/PersonStories';
import PersonLoader from '../PersonLoader';
import UndoBar from '../UndoBar';
import ClaimNotices from './ClaimNotices';
import PersonActions from './PersonActions';
import PersonDetails from './PersonDetails';
import PersonManagement from './PersonManagement';
import PersonSummary from './PersonSummary';
import Relatives from './Relatives';

function PersonProfile({ person, treeState }) {
  const navigation = useNavigation();
  const editButton = canEditProfile(useMe(), person) && (
    <IconButton
      icon="create-outline"
      label={t('person.edit')}
      onPress={() => navigation.navigate('EditPerson', { personId: person.id })}
    />
  );

  return (
    <Screen
      glow
      title={formatShortName(person)}
      actions={editButton}
      footer={<UndoBar style={styles.undoBar} />}
    >
      <PersonSummary person={person} treeState={treeState} />
      <ClaimNotices person={person} tree={treeState.tree} />
      <PersonActions person={person} />
      <PersonDetails person={person} />
      <PersonStories person={person} />
      <Relatives person={person} tree={treeState.tree} />
      <Withheld permission="editTree" />
      <PersonManagement person={person} tree={treeState.tree} />
    </Screen>
  );
}

export default function Person({ route }) {
  useMarkAlertsRead(`/person/${encodeURIComponent(route.params.personId)}`);
  return <PersonLoader personId={route.params.personId} component={PersonProfile} />;
}

const styles = StyleSheet.create({
  undoBar: { marginHorizontal: 16, marginVertical: 8 },
});
