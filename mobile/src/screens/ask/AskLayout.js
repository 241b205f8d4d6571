import { StyleSheet } from 'react-native';
import Gradient from '../../components/Gradient';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import Txt from '../../components/Txt';
import { t } from '../../i18n';
import { themed, tint, useColors } from '../../theme';
import AiEmblem from './AiEmblem';

/** A `Screen` with Ask's header and, in the dark scheme, its plum backdrop. */
export default function AskLayout({ actions, ...screenProps }) {
  const styles = useStyles();
  const header = (
    <>
      {useColors().scheme === 'dark' && <Gradient name="plum" style={StyleSheet.absoluteFill} />}
      <Header actions={actions} style={styles.header}>
        <AiEmblem />
        <Txt kind="title" role="heading" numberOfLines={1} style={styles.title}>
          {t('ask.title')}
        </Txt>
      </Header>
    </>
  );
  return <Screen header={header} {...screenProps} />;
}

const useStyles = themed((colors) => ({
  header: { backgroundColor: tint(colors.panel, 0.35) },
  title: { flexShrink: 1 },
}));
