import Button from '../../components/Button';
import { Down } from '../../components/Layout';
import Withheld from '../../components/Withheld';
import useOpenDirectChat from '../../hooks/useOpenDirectChat';
import { t } from '../../i18n';
import CallButtons from '../calls/CallButtons';

/** The message and call buttons on the profile of `memberId`. */
export default function ContactActions({ memberId }) {
  const openChat = useOpenDirectChat();
  return (
    <Down gap={8}>
      <Withheld permission="chat">
        <Button
          icon="chatbubble"
          title={t('memberDetail.message')}
          busy={openChat.busy}
          onPress={() => openChat.run(memberId)}
        />
      </Withheld>
      <Withheld permission="call">
        <CallButtons memberId={memberId} />
      </Withheld>
    </Down>
  );
}
