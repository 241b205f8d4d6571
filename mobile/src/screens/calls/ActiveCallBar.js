import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import { Across, Down } from '../../components/Layout';
import Txt from '../../components/Txt';
import { selectCurrentCallId, useActiveCall, useCallSelector, useOpenCall } from '../../hooks/useCalls';
import { t } from '../../i18n';
import { themed, tint } from '../../theme';
import { KIND_ICONS } from './callDisplay';
import useMemberNames from './useMemberNames';

/** Offers to join the call that is running in `channel`. Renders nothing if there is none. */
export default function ActiveCallBar({ channel }) {
  const styles = useStyles();
  const openCall = useOpenCall();
  const call = useActiveCall(channel.id);
  const currentCallId = useCallSelector(selectCurrentCallId);
  const names = useMemberNames(call?.participants ?? []);
  if (!call) return null;

  const isJoined = call.id === currentCallId;
  return (
    <Across gap={12} style={styles.bar}>
      <IconTile round icon={KIND_ICONS[call.kind]} color="positive" />
      <Down grow gap={0}>
        <Txt kind="row" size={14}>
          {t('call.inProgress')}
        </Txt>
        <Txt kind="caption" numberOfLines={1}>
          {names}
        </Txt>
      </Down>
      <Button
        small
        title={isJoined ? t('call.return') : t('call.join')}
        label={isJoined ? t('call.returnLabel') : t('call.joinLabel')}
        onPress={() => openCall({ callId: call.id, kind: call.kind })}
      />
    </Across>
  );
}

const useStyles = themed((colors) => ({
  bar: {
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderBottomColor: tint(colors.positive, 0.3),
    backgroundColor: tint(colors.positive, 0.1),
  },
}));
