import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import IconButton from '../../components/IconButton';
import MenuSheet from '../../components/MenuSheet';
import { nameOf, useMe, useMember } from '../../hooks/useFamily';
import { t } from '../../i18n';

/** A header menu that offers `creatorActions` to the creator, and reporting the creator to other members. */
export default function OptionsMenu({ title, creatorId, creatorActions }) {
  const navigation = useNavigation();
  const isCreator = useMe().id === creatorId;
  const creator = useMember(creatorId);
  const [isOpen, setIsOpen] = useState(false);
  const reportAction = {
    icon: 'flag',
    danger: true,
    title: t('agenda.report', { name: nameOf(creator) }),
    onPress: () => navigation.navigate('Report', { targetPath: `members/${creatorId}` }),
  };
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={title} onPress={() => setIsOpen(true)} />
      <MenuSheet
        visible={isOpen}
        title={title}
        actions={isCreator ? creatorActions : [reportAction]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
