import { useState } from 'react';
import Button from '../../components/Button';
import { Across, Down } from '../../components/Layout';
import ReactionDiscs from '../../components/ReactionDiscs';
import ReactionTally from '../../components/ReactionTally';
import { useMe } from '../../hooks/useFamily';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { reactToPost } from '../../store/wall';

/** A post's row of actions. The six discs open from a button, or with `spread` are always out. */
export default function Reactions({ post, spread, children, style }) {
  const [choosing, setChoosing] = useState(false);
  const react = useThunk(reactToPost);
  const me = useMe();
  const mine = post.reactions?.[me.id];

  function choose(emoji) {
    setChoosing(false);
    react.run(post.id, emoji);
  }

  return (
    <Down gap={4} style={style}>
      {(spread || choosing) && <ReactionDiscs value={mine} onChange={choose} />}
      <Across wrap gap={0}>
        {!spread && (
          <Button
            small
            look="quiet"
            icon={mine ? 'heart' : 'heart-outline'}
            title={t('reaction.give')}
            aria-expanded={choosing}
            onPress={() => setChoosing(!choosing)}
            style={{ marginLeft: -12 }}
          />
        )}
        {children}
        <ReactionTally reactions={post.reactions} />
      </Across>
    </Down>
  );
}
