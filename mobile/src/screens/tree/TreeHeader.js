import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import { Down } from '../../components/Layout';
import MenuSheet from '../../components/MenuSheet';
import Txt from '../../components/Txt';
import { useCan } from '../../hooks/useFamily';
import { t } from '../../i18n';

const RELATIVE_ACTIONS = [
  { routeName: 'AddParents', icon: 'arrow-up', color: 'amber' },
  { routeName: 'AddPartner', icon: 'heart', color: 'pink' },
  { routeName: 'AddChild', icon: 'arrow-down', color: 'positive' },
  { routeName: 'AddSibling', icon: 'people', color: 'link' },
];

function AddMenu({ ownPersonId }) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const relativeActions = RELATIVE_ACTIONS.map(({ routeName, ...row }) => ({
    ...row,
    title: t(`tree.addOwn.${routeName}`),
    onPress: () => navigation.navigate(routeName, { personId: ownPersonId }),
  }));
  const otherAction = {
    icon: 'person-add',
    title: t('tree.addOther'),
    onPress: () => navigation.navigate('AddPerson'),
  };
  const importAction = {
    icon: 'swap-vertical',
    color: 'aqua',
    title: t('imports.title'),
    onPress: () => navigation.navigate('Imports'),
  };

  return (
    <>
      <IconButton
        icon="add"
        size={36}
        iconSize={24}
        fill="fill"
        color="onFill"
        label={t('tree.add')}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        visible={isOpen}
        title={t('tree.add')}
        actions={[...(ownPersonId ? relativeActions : []), otherAction, importAction]}
        onClose={() => setIsOpen(false)}
      >
        <Txt color="supporting">{t('tree.addHint')}</Txt>
      </MenuSheet>
    </>
  );
}

export default function TreeHeader({ treeState: { tree, ownPersonId }, onSearch }) {
  const navigation = useNavigation();
  const canEditTree = useCan('editTree');
  const personCount = useMemo(() => tree?.persons.filter(({ unknown }) => !unknown).length, [tree]);

  const actions = tree && (
    <>
      <IconButton icon="search" label={t('tree.search.title')} onPress={onSearch} />
      <IconButton icon="list" label={t('tree.showList')} onPress={() => navigation.navigate('People')} />
      {canEditTree && <AddMenu ownPersonId={ownPersonId} />}
    </>
  );

  return (
    <Header back={false} actions={actions}>
      <Down grow gap={0}>
        <Txt kind="title" role="heading">
          {t('tree.title')}
        </Txt>
        {tree && (
          <Txt kind="caption">
            {[t('tree.personCount', { count: personCount }), !canEditTree && t('tree.viewOnly')]
              .filter(Boolean)
              .join(' · ')}
          </Txt>
        )}
      </Down>
    </Header>
  );
}
