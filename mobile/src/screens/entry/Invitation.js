import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import Gradient from '../../components/Gradient';
import Icon from '../../components/Icon';
import Txt from '../../components/Txt';
import { useUid } from '../../hooks/useSession';
import { t } from '../../i18n';
import { dropInvite, joinFamily } from '../../store/entry';
import NewcomerForm from './NewcomerForm';

/** The family behind an invite, and the way in. */
export default function Invitation({ invite }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const signedIn = Boolean(useUid());
  return (
    <>
      <Gradient style={styles.card}>
        <Icon name="home" size={36} color="onFill" />
        <Txt color="onFill" center>
          {t('join.invitedBy', { name: invite.inviterName })}
        </Txt>
        <Txt kind="title" role="heading" size={26} color="onFill" center>
          {invite.familyName}
        </Txt>
      </Gradient>
      {signedIn ? (
        <NewcomerForm
          suggestedName={invite.inviteeName}
          submit={t('join.submit')}
          onSubmit={(values) => dispatch(joinFamily({ ...values, code: invite.code }))}
        />
      ) : (
        <Button title={t('join.signInFirst')} onPress={() => navigation.navigate('SignIn')} />
      )}
      <Button look="quiet" title={t('join.notMine')} onPress={() => dispatch(dropInvite())} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 6, padding: 24, borderRadius: 24 },
});
