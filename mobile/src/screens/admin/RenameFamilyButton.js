import { useState } from 'react';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import { useFamily } from '../../hooks/useFamily';
import { t } from '../../i18n';
import { renameFamily } from '../../store/admin';
import NameSheet from './NameSheet';

export default function RenameFamilyButton() {
  const dispatch = useDispatch();
  const [isRenaming, setIsRenaming] = useState(false);
  const familyName = useFamily()?.name;
  return (
    <>
      <Button
        look="outline"
        icon="pencil"
        title={t('members.renameFamily')}
        onPress={() => setIsRenaming(true)}
      />
      {isRenaming && (
        <NameSheet
          title={t('members.renameFamily')}
          label={t('found.familyName')}
          initialName={familyName}
          onSubmit={(name) => dispatch(renameFamily(name))}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
