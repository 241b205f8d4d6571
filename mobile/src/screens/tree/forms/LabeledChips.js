import ChipGroup from '../../../components/ChipGroup';
import { Down } from '../../../components/Layout';
import Txt from '../../../components/Txt';
import { t } from '../../../i18n';

/** A single choice among `values` under a visible label. A value's text is the dictionary entry `keyPrefix.value`. */
export default function LabeledChips({ label, values, keyPrefix = 'relative.kind', ...props }) {
  return (
    <Down gap={2}>
      <Txt kind="label" aria-hidden>
        {label}
      </Txt>
      <ChipGroup
        label={label}
        options={values.map((value) => ({ value, text: t(`${keyPrefix}.${value}`) }))}
        {...props}
      />
    </Down>
  );
}
