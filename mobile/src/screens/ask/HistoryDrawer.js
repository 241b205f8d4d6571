import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import FeedList from '../../components/FeedList';
import IconButton from '../../components/IconButton';
import { Across } from '../../components/Layout';
import ScreenModal from '../../components/ScreenModal';
import Tap from '../../components/Tap';
import Txt from '../../components/Txt';
import { useConversationHistory } from '../../hooks/useConversation';
import useNow from '../../hooks/useNow';
import { t } from '../../i18n';
import { deleteConversation } from '../../store/ask';
import { themed, tint } from '../../theme';
import { timeAgo } from '../../utils/dates';

function HistoryRow({ answer, isOpen, onOpen, onDelete }) {
  const styles = useStyles();
  const time = timeAgo(answer.createdAt, useNow());
  return (
    <Across gap={0} style={[styles.row, isOpen && styles.openRow]}>
      <Tap label={`${answer.question}, ${time}`} onPress={onOpen} style={styles.fill}>
        <Txt weight="600" color="heading" numberOfLines={2}>
          {answer.question}
        </Txt>
        <Txt kind="caption">{time}</Txt>
      </Tap>
      <IconButton
        icon="trash-outline"
        fill={null}
        color="supporting"
        label={t('ask.deleteLabel', { question: answer.question })}
        onPress={onDelete}
      />
    </Across>
  );
}

export default function HistoryDrawer({ conversation, onClose }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { top, bottom, right } = useSafeAreaInsets();
  const feed = useConversationHistory();
  const [idToDelete, setIdToDelete] = useState(null);

  function handleOpen(conversationId) {
    conversation.openConversation(conversationId);
    onClose();
  }

  async function handleDelete() {
    await dispatch(deleteConversation(idToDelete));
    if (idToDelete === conversation.conversationId) conversation.openConversation(null);
  }

  function handleReport() {
    onClose();
    navigation.navigate('NewQuestion');
  }

  const renderRow = ({ item }) => (
    <HistoryRow
      answer={item}
      isOpen={item.conversationId === conversation.conversationId}
      onOpen={() => handleOpen(item.conversationId)}
      onDelete={() => setIdToDelete(item.conversationId)}
    />
  );
  const emptyText = (
    <Txt color="supporting" style={styles.emptyText}>
      {t('ask.historyEmpty')}
    </Txt>
  );

  return (
    <ScreenModal transparent aria-label={t('ask.history')} onRequestClose={onClose}>
      <View style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.drawer, { paddingTop: top, paddingBottom: bottom, paddingRight: right }]}>
          <Across style={styles.header}>
            <Txt kind="heading" role="heading" style={styles.fill}>
              {t('ask.history')}
            </Txt>
            <IconButton icon="close" size={32} label={t('common.close')} onPress={onClose} />
          </Across>
          <View style={styles.fill}>
            <FeedList feed={feed} renderItem={renderRow} empty={emptyText} />
          </View>
          <Button small look="quiet" icon="flag-outline" title={t('ask.report')} onPress={handleReport} />
        </View>
      </View>
      {idToDelete && (
        <ConfirmSheet
          title={t('ask.deleteTitle')}
          text={t('ask.deleteText')}
          confirm={t('common.delete')}
          onConfirm={handleDelete}
          onClose={() => setIdToDelete(null)}
        />
      )}
    </ScreenModal>
  );
}

const useStyles = themed((colors) => ({
  scrim: { flex: 1, alignItems: 'flex-end', backgroundColor: colors.scrim },
  drawer: {
    flex: 1,
    width: '75%',
    maxWidth: 420,
    borderLeftWidth: 1,
    borderLeftColor: colors.outline,
    backgroundColor: colors.page,
  },
  header: { minHeight: 60, paddingLeft: 20, paddingRight: 8 },
  fill: { flex: 1 },
  row: { marginHorizontal: 8, paddingLeft: 12, paddingVertical: 8, borderRadius: 10 },
  openRow: { backgroundColor: tint(colors.fill) },
  emptyText: { padding: 20 },
}));
