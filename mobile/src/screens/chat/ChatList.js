import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { FAMILY_CHANNEL_ID, getDirectChannelId } from '@porchlight/core/chat';
import { fold } from '@porchlight/core/text';
import ChipGroup from '../../components/ChipGroup';
import EmptyState from '../../components/EmptyState';
import FeedList from '../../components/FeedList';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import Txt from '../../components/Txt';
import Withheld from '../../components/Withheld';
import { useChatList } from '../../hooks/useChatList';
import useContacts from '../../hooks/useContacts';
import { useCan, useMe } from '../../hooks/useFamily';
import { t } from '../../i18n';
import ChatRow from './ChatRow';
import ContactRow from './ContactRow';
import NameSearch from './NameSearch';

const FILTERS = {
  all: () => true,
  unread: (chat) => chat.unreadCount > 0,
  groups: (chat) => chat.type === 'group',
};

const renderItem = ({ item }) =>
  item.member ? (
    <ContactRow key={item.id} member={item.member} detail={t('chat.startWith')} />
  ) : (
    <ChatRow chat={item} />
  );

/** Returns the chats whose title contains `searchText`, then the matching contacts who have no listed chat. */
function searchByName(searchText, chats, contacts, myId) {
  const isMatch = (name) => fold(name).includes(fold(searchText));
  const hasChat = (member) => chats.some((chat) => chat.id === getDirectChannelId(myId, member.id));
  const newContacts = contacts.filter((member) => isMatch(member.displayName) && !hasChat(member));
  return [
    ...chats.filter((chat) => isMatch(chat.title)),
    ...newContacts.map((member) => ({ id: member.id, member })),
  ];
}

function EmptyList({ isSearching, filter, hasFamilyUnread, onNewChat }) {
  if (isSearching)
    return <EmptyState icon="search" title={t('chat.noMatches')} text={t('chat.noMatchesText')} />;
  if (filter === 'unread') {
    if (hasFamilyUnread) return null;
    return (
      <EmptyState
        icon="checkmark-done"
        color="positive"
        title={t('chat.noUnread')}
        text={t('chat.noUnreadText')}
      />
    );
  }
  const action = onNewChat && { title: t('chat.startWith'), onPress: onNewChat };
  return (
    <EmptyState
      icon="chatbubbles"
      title={t('chat.listEmpty')}
      text={t('chat.listEmptyText')}
      action={action}
    />
  );
}

export default function ChatList({ navigation }) {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const myId = useMe().id;
  const canChat = useCan('chat');
  const contacts = useContacts();
  const feed = useChatList();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState('all');

  const isSearching = searchText.trim() !== '';
  const familyChat = feed.docs.find((chat) => chat.id === FAMILY_CHANNEL_ID);
  const items = isSearching
    ? searchByName(searchText, feed.docs, canChat ? contacts : [], myId)
    : feed.docs.filter((chat) => chat !== familyChat && FILTERS[filter](chat));
  const openNewChat = canChat ? () => navigation.navigate('NewChat') : null;

  const header = (
    <Header
      back={false}
      actions={canChat && <IconButton icon="create-outline" label={t('chat.new')} onPress={openNewChat} />}
    >
      <Txt kind="title" role="heading" size={26} weight="900">
        {t('chat.title')}
      </Txt>
    </Header>
  );
  const listHeader = (
    <>
      <Withheld permission="chat" style={styles.notice} />
      {familyChat && <ChatRow chat={familyChat} />}
      <ChipGroup
        label={t('chat.filter')}
        options={Object.keys(FILTERS).map((value) => ({ value, text: t(`chat.filter.${value}`) }))}
        value={filter}
        onChange={setFilter}
        style={styles.filters}
      />
    </>
  );

  return (
    <Screen scroll={false} header={header}>
      <NameSearch value={searchText} onChange={setSearchText} />
      <FeedList
        ref={listRef}
        feed={feed}
        data={items}
        renderItem={renderItem}
        // Rows reorder as messages arrive, and the list must not follow a row that moves.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={isSearching ? null : listHeader}
        empty={
          <EmptyList
            isSearching={isSearching}
            filter={filter}
            hasFamilyUnread={familyChat?.unreadCount > 0}
            onNewChat={openNewChat}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: 16, marginBottom: 12 },
  filters: { paddingHorizontal: 16 },
});
