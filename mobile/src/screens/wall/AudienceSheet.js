import { useState } from 'react';
import AudiencePicker from '../../components/AudiencePicker';
import ConfirmSheet from '../../components/ConfirmSheet';
import { t } from '../../i18n';

export default function AudienceSheet({ current, onSave, onClose }) {
  const [audience, setAudience] = useState(current);
  // Saving "Household" unchanged must not move the item to a household that its author has joined since.
  const save = () => audience === current || onSave(audience);
  return (
    <ConfirmSheet
      look="main"
      title={t('audience.change')}
      text={t('audience.changeText')}
      confirm={t('common.save')}
      onConfirm={save}
      onClose={onClose}
    >
      <AudiencePicker value={audience} onChange={setAudience} />
    </ConfirmSheet>
  );
}
