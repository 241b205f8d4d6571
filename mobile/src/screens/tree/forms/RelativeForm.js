import Txt from '../../../components/Txt';
import useRelativeInput from '../../../hooks/useRelativeInput';
import useTreeEdit from '../../../hooks/useTreeEdit';
import { t } from '../../../i18n';
import { formatPersonName } from '../../../utils/persons';
import FormScreen from './FormScreen';
import RelativeFields from './RelativeFields';

/**
 * Adds one relative to `group` (partners, children or siblings) of `person` by `actionName`. `children` are the
 * inputs for the action's other `fields`.
 */
export default function RelativeForm({ group, actionName, person, knownRelatives = [], fields, children }) {
  const saveEdit = useTreeEdit();
  const input = useRelativeInput();
  const excludedIds = [person.id, ...knownRelatives.map((relative) => relative.person.id)];

  async function saveRelative() {
    const relative = await input.readRelative();
    await saveEdit(
      actionName,
      { personId: person.id, relative, ...fields },
      t('tree.edit.added', { name: input.getName() }),
    );
  }

  return (
    <FormScreen title={t(`relative.add.${group}`)} isDirty={input.isFilled} onSave={saveRelative}>
      <Txt color="supporting">{t(`relative.hint.${group}`, { name: formatPersonName(person) })}</Txt>
      <RelativeFields title={t(`relative.singular.${group}`)} input={input} excludedIds={excludedIds} />
      {children}
    </FormScreen>
  );
}
