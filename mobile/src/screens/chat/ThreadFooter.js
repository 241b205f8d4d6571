import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Withheld from '../../components/Withheld';
import useChannelTitle from '../../hooks/useChannelTitle';
import useWriteRestriction from '../../hooks/useWriteRestriction';
import { t } from '../../i18n';
import Composer from './Composer';

/** The composer, or the reason why the member cannot write to `channel`. */
export default function ThreadFooter({ channel, composerRef }) {
  const navigation = useNavigation();
  const restriction = useWriteRestriction(channel);
  const name = useChannelTitle(channel);

  if (restriction === 'withheld') return <Withheld permission="chat" style={styles.notice} />;
  if (restriction === 'formerMember') {
    return <Notice tone="info" text={t('chat.formerMemberNotice', { name })} style={styles.notice} />;
  }
  if (restriction === 'blocked') {
    return (
      <Notice tone="info" icon="ban" text={t('chat.blockedNotice', { name })} style={styles.notice}>
        <Button
          small
          look="outline"
          title={t('chat.manageBlocks')}
          onPress={() => navigation.navigate('BlockedMembers')}
        />
      </Notice>
    );
  }
  return <Composer ref={composerRef} channel={channel} />;
}

const styles = StyleSheet.create({
  notice: { margin: 12 },
});
