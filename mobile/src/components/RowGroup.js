import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { themed } from '../theme';
import FrostedCard from './FrostedCard';
import { Down } from './Layout';
import Txt from './Txt';

/** Rows on one frosted card, under an optional label. */
export default function RowGroup({ label, children }) {
  const styles = useStyles();
  return (
    <Down gap={8}>
      {label && (
        <Txt kind="label" role="heading" aria-level={2} style={styles.label}>
          {label}
        </Txt>
      )}
      <FrostedCard style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </FrostedCard>
    </Down>
  );
}

const useStyles = themed((colors) => ({
  label: { marginLeft: 4 },
  card: { padding: 0 },
  divider: { height: 1, marginLeft: 61, backgroundColor: colors.hairline },
}));
