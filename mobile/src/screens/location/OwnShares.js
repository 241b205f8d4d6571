import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import { Across, Down } from '../../components/Layout';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { useMembersById } from '../../hooks/useFamily';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { stopShares } from '../../store/location/shares';
import EditShareSheet from './EditShareSheet';
import { formatShareDuration, formatViewerNames } from './format';
import NewShareSheet from './NewShareSheet';

function OwnShareRow({ share, onEdit }) {
  const names = formatViewerNames(share, useMembersById());
  const stop = useThunk(stopShares);
  return (
    <Across gap={0} style={styles.row}>
      <Row
        icon={share.channelId ? 'chatbubble' : 'navigate'}
        color="positive"
        title={t('location.sharingWith', { names })}
        detail={formatShareDuration(share)}
        trailing={null}
        onPress={onEdit}
        style={styles.summary}
      />
      <Button
        small
        look="danger"
        title={t('location.stop')}
        label={t('location.stopWith', { names })}
        onPress={() => stop.run([share.id])}
      />
    </Across>
  );
}

export default function OwnShares({ liveShares }) {
  const [isCreating, setIsCreating] = useState(false);
  const [editedShareId, setEditedShareId] = useState(null);
  const editedShare = liveShares.find(({ id }) => id === editedShareId);
  const isSharing = liveShares.length > 0;
  return (
    <Down gap={isSharing ? 0 : 12}>
      <RowGroup>
        {liveShares.map((share) => (
          <OwnShareRow key={share.id} share={share} onEdit={() => setEditedShareId(share.id)} />
        ))}
        {!isSharing && (
          <Row icon="lock-closed" title={t('location.private')} detail={t('location.privateText')} />
        )}
      </RowGroup>
      {isSharing ? (
        <Button
          look="quiet"
          icon="add"
          title={t('location.shareAgain')}
          onPress={() => setIsCreating(true)}
        />
      ) : (
        <Button icon="navigate" title={t('location.share')} onPress={() => setIsCreating(true)} />
      )}
      {isCreating && <NewShareSheet onClose={() => setIsCreating(false)} />}
      {editedShare && <EditShareSheet share={editedShare} onClose={() => setEditedShareId(null)} />}
    </Down>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: 12 },
  summary: { flex: 1 },
});
