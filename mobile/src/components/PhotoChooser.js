import useAttach from '../hooks/useAttach';
import { t } from '../i18n';
import Avatar from './Avatar';
import Button from './Button';
import { Across, Down } from './Layout';

/** A large avatar with its buttons. `onChange` gets an attachment, or null for no photo. */
export default function PhotoChooser({ name, holder, photoId, onChange }) {
  const attach = useAttach(onChange);
  return (
    <Down center gap={4}>
      <Avatar ring size={90} name={name.trim() || '?'} holder={holder} photoId={photoId} />
      <Across wrap style={{ justifyContent: 'center' }}>
        <Button
          small
          look="quiet"
          icon="camera"
          title={photoId ? t('photo.change') : t('photo.add')}
          busy={attach.busy}
          onPress={attach.run}
        />
        {photoId && <Button small look="quiet" title={t('photo.remove')} onPress={() => onChange(null)} />}
      </Across>
    </Down>
  );
}
