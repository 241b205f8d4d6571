import { StyleSheet } from 'react-native';
import { Across, Down } from '../../components/Layout';
import MemberAvatar from '../../components/MemberAvatar';
import TimeAgo from '../../components/TimeAgo';
import Txt from '../../components/Txt';
import { nameOf, useMember } from '../../hooks/useFamily';
import { t } from '../../i18n';
import PostMenu from './PostMenu';

export default function PostByline({ post, withMenu }) {
  const edit =
    post.editedBy && (post.editedBy === post.authorId ? t('post.edited') : t('post.editedByAdmin'));
  const facts = [t(`audience.${post.audience}`), edit].filter(Boolean).join(' · ');
  return (
    <Across gap={10} style={styles.byline}>
      <MemberAvatar ring memberId={post.authorId} size={42} />
      <Down grow gap={0}>
        <Txt size={14} weight="700" color="heading">
          {nameOf(useMember(post.authorId))}
        </Txt>
        <Txt kind="caption">
          <TimeAgo time={post.createdAt} /> · {facts}
        </Txt>
      </Down>
      {withMenu && <PostMenu key={post.id} post={post} />}
    </Across>
  );
}

const styles = StyleSheet.create({
  byline: { paddingLeft: 16, paddingRight: 6 },
});
