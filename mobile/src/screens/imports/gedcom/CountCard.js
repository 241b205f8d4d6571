import { StyleSheet } from 'react-native';
import FrostedCard from '../../../components/FrostedCard';
import IconTile from '../../../components/IconTile';
import { Across, Down } from '../../../components/Layout';
import Txt from '../../../components/Txt';
import { t } from '../../../i18n';

/** A titled card of figures. `counts` maps the name of a `gedcom.count.*` string to its number. */
export default function CountCard({ icon, color, title, detail, counts, children }) {
  return (
    <FrostedCard>
      <Down gap={16}>
        <Across gap={12}>
          <IconTile icon={icon} color={color} size={48} />
          <Down grow gap={1}>
            <Txt kind="heading">{title}</Txt>
            <Txt kind="caption">{detail}</Txt>
          </Down>
        </Across>
        <Across wrap style={styles.counts}>
          {Object.entries(counts).map(([name, count]) => (
            <Down key={name} accessible center gap={0} style={styles.count}>
              <Txt kind="title">{t('gedcom.number', { count })}</Txt>
              <Txt kind="caption" center>
                {t(`gedcom.count.${name}`, { count })}
              </Txt>
            </Down>
          ))}
        </Across>
        {children}
      </Down>
    </FrostedCard>
  );
}

const styles = StyleSheet.create({
  counts: { alignItems: 'flex-start' },
  count: { flexGrow: 1, flexBasis: 72 },
});
