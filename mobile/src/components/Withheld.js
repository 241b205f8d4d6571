import { useCan } from '../hooks/useFamily';
import { explain } from '../i18n';
import Notice from './Notice';

/** Shows its children to a member who has the permission, and to anyone else why they are missing. */
export default function Withheld({ permission, children = null, style }) {
  if (useCan(permission)) return children;
  return (
    <Notice
      tone="info"
      icon="lock-closed"
      text={explain({ reason: 'withheld', values: { permission } })}
      style={style}
    />
  );
}
