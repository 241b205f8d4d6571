import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import FrostedCard from '../../components/FrostedCard';
import Gradient from '../../components/Gradient';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import { Across, Down } from '../../components/Layout';
import Txt from '../../components/Txt';
import { useIsAdmin } from '../../hooks/useAdmin';
import { useFamily, useMembers } from '../../hooks/useFamily';
import { t } from '../../i18n';
import { renameFamily } from '../../store/admin';
import NameSheet from './NameSheet';

/** Shows the family's name and member count above `children`. An admin also gets a rename button. */
export default function FamilyCard({ children }) {
  const dispatch = useDispatch();
  const [isRenaming, setIsRenaming] = useState(false);
  const family = useFamily();
  const memberCount = useMembers().length;
  const canRename = useIsAdmin() && Boolean(family);

  return (
    <FrostedCard style={styles.card}>
      <Across gap={14}>
        <Gradient name="signature" style={styles.emblem}>
          <Icon name="home" size={26} color="onFill" />
        </Gradient>
        <Down grow gap={0}>
          <Txt kind="heading">{family?.name ?? '…'}</Txt>
          {memberCount > 0 && <Txt kind="caption">{t('member.count', { count: memberCount })}</Txt>}
        </Down>
        {canRename && (
          <IconButton
            icon="pencil"
            size={34}
            label={t('members.renameFamily')}
            onPress={() => setIsRenaming(true)}
          />
        )}
      </Across>
      {children}
      {isRenaming && (
        <NameSheet
          title={t('members.renameFamily')}
          label={t('found.familyName')}
          initialName={family.name}
          onSubmit={(name) => dispatch(renameFamily(name))}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </FrostedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16, borderRadius: 24 },
  emblem: { width: 56, height: 56, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
});
