import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import useCopy from '../hooks/useCopy';
import { useParcel } from '../hooks/useOutbox';
import { explain, t } from '../i18n';
import Button from './Button';
import ConfirmSheet from './ConfirmSheet';
import { Across } from './Layout';
import Notice from './Notice';
import Pill from './Pill';

/** "Sending" for an item in the outbox, or why it was refused and what can be done about it. */
export default function SendState({ parcelId, style }) {
  const navigation = useNavigation();
  const copy = useCopy();
  const [asking, setAsking] = useState(false);
  const { parcel, percent, resend, discard } = useParcel(parcelId);
  if (!parcel) return null;

  const { refusal, about } = parcel;
  const uploading = percent < 100;
  const action = (title, onPress) => <Button small look="outline" title={title} onPress={onPress} />;
  return (
    <>
      {refusal ? (
        <Notice text={t('unsent.refused', { why: explain(refusal) })} style={style}>
          {refusal.reason === 'storageFull' &&
            action(t('common.upgrade'), () => navigation.navigate('Paywall'))}
          {action(t('unsent.again'), resend)}
          {Boolean(about.text) && action(t('common.copyText'), () => copy(about.text))}
          {action(t('common.discard'), () => setAsking(true))}
        </Notice>
      ) : (
        <Across wrap style={style}>
          <Pill
            icon="time-outline"
            color="amber"
            text={uploading ? t('unsent.uploading', { percent }) : t('unsent.sending')}
          />
          {uploading && (
            <Button small look="quiet" title={t('unsent.cancel')} onPress={() => setAsking(true)} />
          )}
        </Across>
      )}
      {asking && (refusal || uploading) && (
        <ConfirmSheet
          title={t('unsent.discardTitle')}
          text={t('unsent.discardText')}
          confirm={t('common.discard')}
          onConfirm={discard}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
