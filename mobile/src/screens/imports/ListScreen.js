import { FlashList } from '@shopify/flash-list';
import { Down } from '../../components/Layout';
import ListCell from '../../components/ListCell';
import Screen from '../../components/Screen';
import { themed } from '../../theme';

/** A screen with a long list below `intro`, and `footer` pinned to the bottom. Other props go to the list. */
export default function ListScreen({ title, actions, intro, footer, children, ...listProps }) {
  const styles = useStyles();
  const pinnedFooter = (
    <Down gap={8} style={styles.footer}>
      {footer}
    </Down>
  );
  return (
    <Screen scroll={false} title={title} actions={actions} footer={pinnedFooter}>
      <FlashList
        CellRendererComponent={ListCell}
        tabIndex={0}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Down gap={16} style={styles.intro}>
            {intro}
          </Down>
        }
        {...listProps}
      />
      {children}
    </Screen>
  );
}

const useStyles = themed((colors) => ({
  intro: { padding: 16 },
  list: { paddingBottom: 8 },
  footer: { paddingHorizontal: 16, paddingVertical: 12, borderTopWidth: 1, borderColor: colors.hairline },
}));
