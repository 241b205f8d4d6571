import { PERMISSIONS, can } from '@porchlight/core/permissions';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import { useIsAdmin } from '../../hooks/useAdmin';
import { useMe } from '../../hooks/useFamily';
import usePermissionToggle from '../../hooks/usePermissionToggle';
import { t } from '../../i18n';

const PERMISSION_ICONS = {
  post: { icon: 'images', color: 'violet' },
  comment: { icon: 'chatbox-ellipses', color: 'link' },
  chat: { icon: 'chatbubbles', color: 'aqua' },
  call: { icon: 'call', color: 'positive' },
  editTree: { icon: 'git-network', color: 'amber' },
  createEvent: { icon: 'calendar', color: 'pink' },
  viewLocation: { icon: 'location', color: 'notice' },
};

function PermissionRow({ member, permission }) {
  const isAdmin = useIsAdmin();
  const [isAllowed, setAllowed] = usePermissionToggle(member, permission);
  const rowProps = { ...PERMISSION_ICONS[permission], title: t(`permissions.${permission}`) };
  if (isAdmin) return <SwitchRow {...rowProps} checked={isAllowed} onChange={setAllowed} />;
  return <Row {...rowProps} value={can(member, permission) ? t('permissions.on') : t('permissions.off')} />;
}

/** Lists the permissions of `member`: as switches for an admin, and read-only otherwise. */
export default function PermissionMatrix({ member }) {
  const isSelf = useMe().id === member.id;
  return (
    <RowGroup
      label={isSelf ? t('permissions.ownTitle') : t('permissions.title', { name: member.displayName })}
    >
      {PERMISSIONS.map((permission) => (
        <PermissionRow key={permission} member={member} permission={permission} />
      ))}
    </RowGroup>
  );
}
