import { StyleSheet } from 'react-native';
import { formatSectionHeading } from '@porchlight/core/digest';
import ActivityAvatar from '../../components/ActivityAvatar';
import MediaThumbnail from '../../components/MediaThumbnail';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import useOpenLink from '../../hooks/useOpenLink';
import { t } from '../../i18n';

// `overflowLink` opens the screen that lists the items omitted from a full section.
const SECTION_KINDS = {
  posts: { icon: 'images', color: 'violet', overflowLink: '/' },
  comments: { icon: 'chatbubble', color: 'link', overflowLink: '/' },
  reactions: { icon: 'heart', color: 'pink', overflowLink: '/' },
  chats: { icon: 'chatbubbles', color: 'link', overflowLink: '/chat' },
  events: { icon: 'calendar', color: 'violet', overflowLink: '/plan' },
  tasks: { icon: 'checkbox', color: 'positive', overflowLink: '/plan' },
  members: { icon: 'person-add', color: 'aqua', overflowLink: '/members' },
  alerts: { icon: 'notifications', color: 'amber' },
};

export default function DigestSection({ section }) {
  const openLink = useOpenLink();
  const { icon, color, overflowLink } = SECTION_KINDS[section.kind];
  return (
    <RowGroup label={formatSectionHeading(section)}>
      {section.items.map(({ sourcePath, link, actorId, title, detail, mediaId }, index) => (
        <Row
          key={index}
          leading={<ActivityAvatar actorId={actorId} icon={icon} color={color} />}
          title={title}
          detail={detail}
          trailing={
            mediaId ? (
              <MediaThumbnail holder={sourcePath} mediaId={mediaId} style={styles.thumbnail} />
            ) : undefined
          }
          onPress={() => openLink(link)}
        />
      ))}
      {section.omittedCount > 0 && (
        <Row
          title={t('digest.more', { count: section.omittedCount })}
          onPress={overflowLink && (() => openLink(overflowLink))}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 52, height: 52, borderRadius: 10 },
});
