import { useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import Skeleton from '../../components/Skeleton';
import Txt from '../../components/Txt';
import { handoffLink } from '../../device/handoffLink';
import { useAccount, useUid } from '../../hooks/useSession';
import useThunkResult from '../../hooks/useThunkResult';
import { explain, t } from '../../i18n';
import { openHandoff, redeemHandoff } from '../../store/handoff';

function PendingHandoff({ handoff, onClose }) {
  const account = useAccount();
  return (
    <Sheet title={t('handoff.title')} onClose={onClose}>
      {handoff.status === 'loading' ? (
        <Skeleton rows={1} />
      ) : (
        <>
          <Notice text={explain(handoff.error)} />
          {account && <Txt>{t('begin.signedInAs', { address: account.address })}</Txt>}
          <Button look="outline" title={t('common.continue')} onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}

/** Asks before signing in from a hand-off link, because anyone can send a link to their own account. */
export default function HandoffPrompt() {
  const dispatch = useDispatch();
  const account = useAccount();
  const [initialUid] = useState(useUid());
  const [isOpen, setIsOpen] = useState(true);
  const handoff = useThunkResult(useMemo(() => openHandoff(handoffLink.code), []));
  const handleClose = () => setIsOpen(false);

  if (!isOpen) return null;
  if (handoff.status !== 'live') return <PendingHandoff handoff={handoff} onClose={handleClose} />;
  const { uid, address, code } = handoff.data;
  if (uid === initialUid) return null;

  async function handleConfirm() {
    await dispatch(redeemHandoff(code));
    // Signing the other account out resets the navigator, which discards the link's route.
    if (initialUid) handoffLink.reloadTarget();
  }

  const context = initialUid ? 'switch' : undefined;
  return (
    <ConfirmSheet
      look="main"
      title={t('handoff.title', { context })}
      text={t('handoff.text', { context, address, currentAddress: account?.address })}
      confirm={t('handoff.confirm', { context })}
      onConfirm={handleConfirm}
      onClose={handleClose}
    />
  );
}
