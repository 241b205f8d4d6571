import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { SEXES } from '@porchlight/core/tree/person';
import Button from '../../../components/Button';
import FormField from '../../../components/FormField';
import { Down } from '../../../components/Layout';
import RowGroup from '../../../components/RowGroup';
import SwitchRow from '../../../components/SwitchRow';
import { t } from '../../../i18n';
import LabeledChips from './LabeledChips';

function ProfileField({ name, ...props }) {
  return (
    <FormField
      name={name}
      label={t(`person.field.${name}`)}
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

/** The inputs of a `usePersonForm`. If `isCollapsible`, only the names, sex and birth date show at first. */
export default function ProfileFields({ form, isCollapsible = false }) {
  const [isExpanded, setIsExpanded] = useState(!isCollapsible);
  const [sex, isDeceased] = useWatch({ control: form.control, name: ['sex', 'deceased'] });
  const setField = (name, value) => form.setValue(name, value, { shouldDirty: true });

  function changeDeceased(value) {
    setField('deceased', value);
    if (value) return;
    setField('deathDate', '');
    setField('deathPlace', '');
  }

  return (
    <Down gap={14}>
      <ProfileField form={form} name="givenName" />
      <ProfileField form={form} name="surname" />
      <LabeledChips
        label={t('person.field.sex')}
        keyPrefix="person.sex"
        values={SEXES}
        value={sex}
        onChange={(value) => setField('sex', value)}
      />
      <ProfileField form={form} name="birthDate" icon="calendar-outline" hint={t('person.dateHint')} />
      {isExpanded ? (
        <>
          <ProfileField form={form} name="birthPlace" icon="location-outline" />
          <ProfileField form={form} name="birthName" />
          <RowGroup>
            <SwitchRow
              icon="flower"
              title={t('person.field.deceased')}
              checked={isDeceased}
              onChange={changeDeceased}
            />
          </RowGroup>
          {isDeceased && (
            <ProfileField
              form={form}
              name="deathDate"
              icon="calendar-outline"
              hint={t('person.deathDateHint')}
            />
          )}
          {isDeceased && <ProfileField form={form} name="deathPlace" icon="location-outline" />}
          <ProfileField form={form} name="notes" multiline autoCorrect autoCapitalize="sentences" />
        </>
      ) : (
        <Button
          small
          look="quiet"
          icon="chevron-down"
          title={t('person.moreDetails')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Down>
  );
}
