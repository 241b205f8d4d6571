import { useState } from 'react';
import IconButton from '../../components/IconButton';
import { Across, Down } from '../../components/Layout';
import MemberAvatar from '../../components/MemberAvatar';
import ReactionDiscs from '../../components/ReactionDiscs';
import ReactionTally from '../../components/ReactionTally';
import SendState from '../../components/SendState';
import TimeAgo from '../../components/TimeAgo';
import Txt from '../../components/Txt';
import { nameOf, useMe, useMember } from '../../hooks/useFamily';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { reactToPost } from '../../store/wall';
import { themed } from '../../theme';
import PostMenu from '../wall/PostMenu';
import SparkCommentsSheet from './SparkCommentsSheet';

/** The author, caption and actions drawn over the current Spark. */
export default function SparkDetails({ spark }) {
  const styles = useStyles();
  const me = useMe();
  const authorName = nameOf(useMember(spark.authorId));
  const react = useThunk(reactToPost);
  const [openPanel, setOpenPanel] = useState(null);
  const isSent = spark.parcelId !== spark.id;
  const ownReaction = spark.reactions?.[me.id];
  const commentCount = spark.commentCount ?? 0;

  function handleReaction(emoji) {
    setOpenPanel(null);
    react.run(spark.id, emoji);
  }

  return (
    <>
      {openPanel === 'reactions' && <ReactionDiscs value={ownReaction} onChange={handleReaction} />}
      <Across style={styles.row}>
        <Down grow gap={6} style={styles.summary}>
          <Across style={styles.inert}>
            <MemberAvatar ring memberId={spark.authorId} size={40} />
            <Down grow gap={0}>
              <Txt size={15} weight="800" color="onFill" numberOfLines={1}>
                {authorName}
              </Txt>
              <Txt kind="caption" color="onFill">
                <TimeAgo time={spark.createdAt} /> · {t(`audience.${spark.audience}`)}
              </Txt>
            </Down>
          </Across>
          {Boolean(spark.text) && (
            <Txt color="onFill" numberOfLines={2}>
              {spark.text}
            </Txt>
          )}
          <Across style={styles.row}>
            <ReactionTally reactions={spark.reactions} />
          </Across>
        </Down>
        {isSent && (
          <Down center gap={8}>
            <IconButton
              icon={ownReaction ? 'heart' : 'heart-outline'}
              color="onFill"
              fill={ownReaction ? 'stop' : 'scrim'}
              size={44}
              label={t('reaction.give')}
              aria-expanded={openPanel === 'reactions'}
              onPress={() => setOpenPanel(openPanel === 'reactions' ? null : 'reactions')}
            />
            <IconButton
              icon="chatbubble-outline"
              color="onFill"
              fill="scrim"
              size={44}
              badge={commentCount}
              label={t('post.comments', { count: commentCount })}
              onPress={() => setOpenPanel('comments')}
            />
            <PostMenu post={spark} color="onFill" />
          </Down>
        )}
      </Across>
      {spark.parcelId && <SendState parcelId={spark.parcelId} style={styles.sendState} />}
      {openPanel === 'comments' && <SparkCommentsSheet spark={spark} onClose={() => setOpenPanel(null)} />}
    </>
  );
}

// Touches outside the buttons pass through to the pager.
const useStyles = themed((colors) => ({
  row: { alignItems: 'flex-end', pointerEvents: 'box-none' },
  summary: { paddingLeft: 4, pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
  sendState: { padding: 10, borderRadius: 14, backgroundColor: colors.panel },
}));
