import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { isActive } from '@porchlight/core/permissions';
import Button from '../../../components/Button';
import { Across, Down } from '../../../components/Layout';
import { useMe, useMember } from '../../../hooks/useFamily';
import { t } from '../../../i18n';
import ContactActions from '../../admin/ContactActions';
import navigateToTree from '../navigateToTree';

export default function PersonActions({ person: { id: personId, memberId } }) {
  const navigation = useNavigation();
  const isOwn = useMe().id === memberId;
  const isReachable = isActive(useMember(memberId)) && !isOwn;

  return (
    <Down gap={8}>
      {isReachable && <ContactActions memberId={memberId} />}
      <Across wrap>
        <Button
          small
          look="outline"
          icon="git-network"
          title={t('person.showInTree')}
          style={styles.button}
          onPress={() => navigateToTree(navigation, { personId })}
        />
        <Button
          small
          look="outline"
          icon="git-compare"
          title={t('kinship.title')}
          style={styles.button}
          onPress={() => navigation.push('Kinship', isOwn ? {} : { toId: personId })}
        />
      </Across>
    </Down>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: 12, borderRadius: 14 },
});
