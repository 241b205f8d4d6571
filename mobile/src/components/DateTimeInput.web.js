import { TARGET, useColors, useTextScale } from '../theme';

const BASE_STYLE = {
  flex: 1,
  width: 0,
  minHeight: TARGET,
  padding: 0,
  border: 0,
  outline: 'none',
  background: 'transparent',
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};

/** The browser control of `DateTimeField`. An empty or incomplete entry is reported as null. */
export default function DateTimeInput({
  label,
  mode,
  value,
  onChange,
  onFocusChange,
  minimumDate,
  maximumDate,
}) {
  const colors = useColors();
  const fontSize = 15 * useTextScale();
  return (
    <input
      type={mode}
      aria-label={label}
      value={value ?? ''}
      min={minimumDate}
      max={maximumDate}
      onChange={(event) => onChange(event.target.value || null)}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      style={{ ...BASE_STYLE, fontSize, color: colors.heading, colorScheme: colors.scheme }}
    />
  );
}
