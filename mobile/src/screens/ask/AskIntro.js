import { StyleSheet } from 'react-native';
import { Down } from '../../components/Layout';
import Txt from '../../components/Txt';
import AiEmblem from './AiEmblem';

export default function AskIntro({ title, text }) {
  return (
    <Down center style={styles.intro}>
      <AiEmblem size={72} />
      <Txt kind="title" role="heading" aria-level={2} center>
        {title}
      </Txt>
      <Txt color="supporting" center>
        {text}
      </Txt>
    </Down>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: 8, paddingTop: 16 },
});
