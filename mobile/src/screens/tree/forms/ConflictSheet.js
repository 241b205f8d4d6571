import { wordLifeDate } from '@porchlight/core/lifeDate';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Sheet from '../../../components/Sheet';
import Txt from '../../../components/Txt';
import { t } from '../../../i18n';
import PersonAvatar from '../PersonAvatar';

function formatValue(field, value) {
  if (field === 'sex') return t(`person.sex.${value}`);
  if (field === 'deceased') return value ? t('person.hasDied') : t('person.living');
  if (!value) return t('person.conflict.empty');
  if (field === 'birthDate' || field === 'deathDate') return wordLifeDate(value);
  return field === 'photoId' ? t('person.field.photoId') : value;
}

/** Asks which of two concurrent values of one field to keep. `onResolve` gets the field and the chosen value. */
export default function ConflictSheet({
  person,
  conflict: { field, ownValue, otherValue },
  onResolve,
  onClose,
}) {
  const renderChoice = (value, detail, icon) => (
    <Row
      icon={icon}
      leading={
        field === 'photoId' && value ? (
          <PersonAvatar person={{ ...person, photoId: value }} size={34} />
        ) : undefined
      }
      title={formatValue(field, value)}
      detail={detail}
      onPress={() => onResolve(field, value)}
    />
  );
  return (
    <Sheet title={t('person.conflict.title')} onClose={onClose}>
      <Txt>{t('person.conflict.text')}</Txt>
      <RowGroup label={t(`person.field.${field}`)}>
        {renderChoice(otherValue, t('person.conflict.keepOther'), 'people')}
        {renderChoice(ownValue, t('person.conflict.keepOwn'), 'person')}
      </RowGroup>
    </Sheet>
  );
}
