import { useState } from 'react';
import { wordLifeDate } from '@porchlight/core/lifeDate';
import Button from '../../components/Button';
import Field from '../../components/Field';
import Sheet from '../../components/Sheet';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { setAlbumItemDate } from '../../store/albums';

// A text field rather than a date picker, because often only the year of a scanned photo is known.
export default function ItemDateSheet({ item, onClose }) {
  const [typedDate, setTypedDate] = useState(wordLifeDate(item.takenDate));
  const save = useThunk(() => setAlbumItemDate(item.id, typedDate), { inline: true });

  async function handleSave() {
    if (await save.run()) onClose();
  }

  return (
    <Sheet title={t('albumItem.changeDate')} onClose={onClose}>
      <Field
        icon="calendar-outline"
        label={t('albumItem.date')}
        hint={t('albumItem.dateHint')}
        autoCorrect={false}
        error={save.error}
        value={typedDate}
        onChangeText={setTypedDate}
        onSubmitEditing={handleSave}
      />
      <Button title={t('common.save')} busy={save.busy} onPress={handleSave} />
    </Sheet>
  );
}
