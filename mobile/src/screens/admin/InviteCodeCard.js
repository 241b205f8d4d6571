import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { inviteLink, spellInviteCode } from '@porchlight/core/family';
import Button from '../../components/Button';
import FrostedCard from '../../components/FrostedCard';
import { Across, Down } from '../../components/Layout';
import Txt from '../../components/Txt';
import { canShareText, shareText } from '../../device/shareText';
import useCopy from '../../hooks/useCopy';
import { useFamily } from '../../hooks/useFamily';
import useRuntime from '../../hooks/useRuntime';
import useTask from '../../hooks/useTask';
import { t } from '../../i18n';
import { themed, useTextScale } from '../../theme';
import { formatInviteStatus } from './inviteText';

const QR_SIZE = 148;
const QR_QUIET_ZONE = 16;

export default function InviteCodeCard({ invite }) {
  const styles = useStyles();
  const copyText = useCopy();
  const familyName = useFamily()?.name;
  const link = inviteLink(useRuntime().settings.webUrl, invite.code);
  const code = spellInviteCode(invite.code);
  const share = useTask(() => shareText(t('inviteDetail.shareText', { family: familyName, link, code })));
  // The code must fit on one line at every text size.
  const codeFontSize = 28 / useTextScale();

  return (
    <FrostedCard style={styles.card}>
      <Down center gap={2}>
        <Txt
          selectable
          center
          kind="title"
          size={codeFontSize}
          maxFontSizeMultiplier={1}
          testID="invite-code"
          style={styles.code}
        >
          {code}
        </Txt>
        <Txt kind="caption" center>
          {formatInviteStatus(invite)}
        </Txt>
      </Down>
      <Down center gap={6}>
        <View accessible role="img" aria-label={t('inviteDetail.qr')} style={styles.qrFrame}>
          <QRCode value={link} size={QR_SIZE} />
        </View>
        <Txt kind="caption" center>
          {t('inviteDetail.qrHint')}
        </Txt>
      </Down>
      <Txt selectable center size={13} color="link">
        {link}
      </Txt>
      <Across wrap style={styles.actions}>
        <Button
          small
          look="outline"
          icon="copy"
          title={t('inviteDetail.copyCode')}
          onPress={() => copyText(code)}
        />
        <Button
          small
          look="outline"
          icon="link"
          title={t('inviteDetail.copyLink')}
          onPress={() => copyText(link)}
        />
      </Across>
      {canShareText() && <Button icon="share-outline" title={t('inviteDetail.share')} onPress={share.run} />}
    </FrostedCard>
  );
}

const useStyles = themed((colors) => ({
  card: { gap: 14, padding: 20, borderRadius: 24 },
  code: { letterSpacing: 3 },
  qrFrame: { padding: QR_QUIET_ZONE, borderRadius: 18, backgroundColor: colors.onFill },
  actions: { justifyContent: 'center' },
}));
