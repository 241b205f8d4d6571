import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import useMembershipExit from '../../hooks/useMembershipExit';
import { t } from '../../i18n';

export function LastMemberNotice() {
  const { isLastMember, familyName } = useMembershipExit();
  return isLastMember && <Notice icon="warning" text={t('account.lastMember', { family: familyName })} />;
}

export function PayerNotice({ text }) {
  const navigation = useNavigation();
  const { isStorePayer } = useMembershipExit();
  if (!isStorePayer) return null;
  return (
    <Notice tone="warning" icon="card" text={text}>
      <Button
        small
        look="outline"
        title={t('account.seeSubscription')}
        onPress={() => navigation.navigate('Subscription')}
      />
    </Notice>
  );
}
