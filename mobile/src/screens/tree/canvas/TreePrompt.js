import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { personOf } from '@porchlight/core/tree';
import Button from '../../../components/Button';
import { nameOf, useCan, useMe, useMembersById } from '../../../hooks/useFamily';
import { useOnline } from '../../../hooks/useSession';
import useThunk from '../../../hooks/useThunk';
import useTreeClaims from '../../../hooks/useTreeClaims';
import { t } from '../../../i18n';
import { addSelfToTree } from '../../../store/tree';
import { formatPersonName } from '../../../utils/persons';
import MessageBar from '../MessageBar';

/** Shows the most urgent of: a failed refresh, a claim to answer, the viewer's missing person or missing parents. */
export default function TreePrompt({ treeState: { tree, ownPersonId, status, retry }, hasParents }) {
  const navigation = useNavigation();
  const me = useMe();
  const membersById = useMembersById();
  const isOnline = useOnline();
  const canEditTree = useCan('editTree');
  const addSelf = useThunk(addSelfToTree);
  const claim = useTreeClaims(tree).find(({ memberId }) => memberId !== me.id);
  const [isParentsPromptDismissed, setIsParentsPromptDismissed] = useState(false);

  if (status === 'failed' && isOnline) {
    return (
      <MessageBar icon="alert-circle" color="negative" text={t('tree.stale')}>
        <Button small look="quiet" title={t('common.tryAgain')} onPress={retry} />
      </MessageBar>
    );
  }
  if (claim) {
    const { memberId, personId } = claim;
    const values = {
      memberName: nameOf(membersById[memberId]),
      name: formatPersonName(personOf(tree, personId)),
    };
    return (
      <MessageBar icon="hand-left" color="amber" text={t('claim.request', values)}>
        <Button
          small
          look="quiet"
          title={t('claim.review')}
          onPress={() => navigation.navigate('Person', { personId })}
        />
      </MessageBar>
    );
  }
  if (!ownPersonId) {
    return (
      <MessageBar icon="person" text={t('tree.selfMissing')}>
        <Button small look="quiet" title={t('tree.addSelf')} busy={addSelf.busy} onPress={addSelf.run} />
      </MessageBar>
    );
  }
  if (hasParents || !canEditTree || isParentsPromptDismissed) return null;
  return (
    <MessageBar
      icon="people"
      text={t('tree.parentsPrompt')}
      onDismiss={() => setIsParentsPromptDismissed(true)}
    >
      <Button
        small
        look="quiet"
        title={t('relative.addShort')}
        label={t('tree.parentsPromptAction')}
        onPress={() => navigation.navigate('AddParents', { personId: ownPersonId })}
      />
    </MessageBar>
  );
}
