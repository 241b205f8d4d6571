import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n';
import { ENTRY_COLORS } from './colors';
import EntryRow from './EntryRow';

export default function BirthdayRow({ birthday: { person, age } }) {
  const navigation = useNavigation();
  const name = [person.givenName, person.surname].filter(Boolean).join(' ');
  const isLeapDayBirth = person.birthDate.endsWith('-02-29');
  return (
    <EntryRow
      color={ENTRY_COLORS.birthday}
      title={t('birthday.title', { name })}
      detail={isLeapDayBirth ? t('birthday.leapDayAge', { age }) : t('birthday.age', { age })}
      pill={{ text: t('birthday.label'), icon: 'gift', color: ENTRY_COLORS.birthday }}
      onPress={() => navigation.navigate('Person', { personId: person.id })}
    />
  );
}
