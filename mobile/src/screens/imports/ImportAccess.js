import Notice from '../../components/Notice';
import Withheld from '../../components/Withheld';
import { useIsAdmin } from '../../hooks/useAdmin';
import { t } from '../../i18n';

/** Renders `children` for an admin who may edit the tree, and the reason for anyone else. */
export default function ImportAccess({ children }) {
  if (!useIsAdmin()) return <Notice tone="info" icon="lock-closed" text={t('imports.adminOnly')} />;
  return <Withheld permission="editTree">{children}</Withheld>;
}
