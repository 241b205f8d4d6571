import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import { Across, Down } from '../../components/Layout';
import Screen from '../../components/Screen';
import Txt from '../../components/Txt';
import { t } from '../../i18n';
import { useTextScale } from '../../theme';
import DoorNotice from './DoorNotice';
import PorchArt from './PorchArt';

const FEATURES = [
  { icon: 'images', color: 'violet', title: 'welcome.photos' },
  { icon: 'chatbubbles', color: 'link', title: 'welcome.chat' },
  { icon: 'videocam', color: 'aqua', title: 'welcome.calls' },
  { icon: 'git-network', color: 'positive', title: 'welcome.tree' },
  { icon: 'calendar', color: 'amber', title: 'welcome.plans' },
];

export default function FrontDoor({ navigation }) {
  // The wordmark is artwork, so it keeps its size.
  const wordmarkSize = 52 / useTextScale();
  return (
    <Screen header={null}>
      <PorchArt share={0.55}>
        <Txt
          role="heading"
          size={wordmarkSize}
          weight="700"
          color="onFill"
          allowFontScaling={false}
          style={styles.wordmark}
        >
          {t('app.name')}
        </Txt>
        <Txt size={15} color="onFill">
          {t('welcome.tagline')}
        </Txt>
      </PorchArt>
      <Across wrap style={styles.features}>
        {FEATURES.map(({ title, ...tile }) => (
          <Down key={title} center gap={6}>
            <IconTile size={44} {...tile} />
            <Txt size={11} weight="600" color="supporting">
              {t(title)}
            </Txt>
          </Down>
        ))}
      </Across>
      <DoorNotice />
      <Button title={t('welcome.start')} onPress={() => navigation.navigate('SignIn')} />
      <Button
        small
        look="amber"
        icon="key"
        title={t('welcome.haveInvite')}
        onPress={() => navigation.navigate('Join')}
        style={styles.invite}
      />
      <Txt kind="caption" center>
        {t('welcome.promise')}
      </Txt>
    </Screen>
  );
}

const styles = StyleSheet.create({
  wordmark: { letterSpacing: -2 },
  features: { flexGrow: 1, justifyContent: 'space-around', alignContent: 'center' },
  invite: { alignSelf: 'center' },
});
