import { tokenize } from 'linkifyjs';
import { Linking, StyleSheet, Text } from 'react-native';
import useTask from '../hooks/useTask';
import Txt from './Txt';

const isSafeLink = (token) => token.isLink && /^(https?|mailto):/i.test(token.toHref('https'));

/** What a person wrote, as text, with its web and mail addresses made into links. Takes `Txt`'s props. */
export default function LinkedText({ text, ...props }) {
  const open = useTask((url) => Linking.openURL(url));
  return (
    <Txt {...props}>
      {tokenize(text).map((token, index) =>
        isSafeLink(token) ? (
          <Text key={index} role="link" style={styles.link} onPress={() => open.run(token.toHref('https'))}>
            {token.toString()}
          </Text>
        ) : (
          token.toString()
        ),
      )}
    </Txt>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline', fontWeight: '600' },
});
