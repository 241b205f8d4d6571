import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import FrostedCard from '../../../components/FrostedCard';
import IconButton from '../../../components/IconButton';
import { Across } from '../../../components/Layout';
import Row from '../../../components/Row';
import Txt from '../../../components/Txt';
import { t } from '../../../i18n';
import { formatLifespan, formatPersonName } from '../../../utils/persons';
import PersonAvatar from '../PersonAvatar';
import PersonPicker from '../PersonPicker';
import ProfileFields from './ProfileFields';

/** The card for a `useRelativeInput`: a new person's fields, or an existing person other than `excludedIds`. */
export default function RelativeFields({
  title,
  input: { form, existingPerson, setExistingPerson },
  excludedIds,
}) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <FrostedCard role="group" aria-label={title} style={styles.card}>
      <Across wrap style={styles.heading}>
        <Txt kind="heading" style={styles.title}>
          {title}
        </Txt>
        <Button
          small
          look="outline"
          icon="search"
          title={t('relative.chooseExisting')}
          onPress={() => setIsPickerOpen(true)}
        />
      </Across>
      {existingPerson ? (
        <Row
          style={styles.person}
          leading={<PersonAvatar person={existingPerson} size={44} />}
          title={formatPersonName(existingPerson)}
          detail={formatLifespan(existingPerson)}
          trailing={
            <IconButton
              icon="close"
              size={32}
              label={t('relative.clearExisting')}
              onPress={() => setExistingPerson(null)}
            />
          }
        />
      ) : (
        <ProfileFields form={form} isCollapsible />
      )}
      {isPickerOpen && (
        <PersonPicker
          title={title}
          excludedIds={excludedIds}
          onSelect={setExistingPerson}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FrostedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  heading: { justifyContent: 'space-between' },
  title: { flexShrink: 1 },
  person: { paddingHorizontal: 0, paddingVertical: 0 },
});
