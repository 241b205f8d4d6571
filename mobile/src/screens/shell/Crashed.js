import EmptyState from '../../components/EmptyState';
import { Down } from '../../components/Layout';
import { t } from '../../i18n';
import { useColors } from '../../theme';

export default function Crashed({ resetErrorBoundary }) {
  const action = { title: t('common.tryAgain'), onPress: resetErrorBoundary };
  return (
    <Down grow role="alert" style={{ backgroundColor: useColors().page }}>
      <EmptyState
        icon="construct"
        color="amber"
        title={t('crash.title')}
        text={t('crash.text')}
        action={action}
      />
    </Down>
  );
}
