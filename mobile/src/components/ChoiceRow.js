import Icon from './Icon';
import Row from './Row';

const MARKS = { radio: ['radio-button-off', 'radio-button-on'], checkbox: ['square-outline', 'checkbox'] };

/** A `Row` that is a radio button or, with `role="checkbox"`, a tick box. */
export default function ChoiceRow({ role = 'radio', checked, ...row }) {
  const mark = <Icon name={MARKS[role][Number(checked)]} size={22} color={checked ? 'violet' : 'faint'} />;
  return <Row role={role} checked={checked} trailing={mark} {...row} />;
}
