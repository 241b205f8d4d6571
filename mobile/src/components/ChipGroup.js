import Chip from './Chip';
import { Across } from './Layout';

/** One choice among `options`, each `{value, text, icon}`. */
export default function ChipGroup({ label, options, value, onChange, style }) {
  return (
    <Across wrap role="radiogroup" aria-label={label} style={[{ rowGap: 0 }, style]}>
      {options.map(({ value: choice, ...chip }) => (
        <Chip key={choice} {...chip} checked={choice === value} onPress={() => onChange(choice)} />
      ))}
    </Across>
  );
}
