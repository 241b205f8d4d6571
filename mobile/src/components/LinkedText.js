import { tokenize } from 'linkifyjs';
import { Linking, StyleSheet, Text } from 'react-native';
import useTask from '../hooks/useTask';
import Txt from './Txt';

// linkifyjs builds a large state machine at its first use, which text that cannot contain an address does not need.
const POSSIBLE_ADDRESS_PATTERN = /\S[.:@]\S/;

const isSafeLink = (token) => token.isLink && /^(https?|mailto):/i.test(token.toHref('https'));

/** What a person wrote, as text, with its web and mail addresses made into links. Takes `Txt`'s props. */
export default function LinkedText({ text, ...props }) {
  const open = useTask((url) => Linking.openURL(url));
  if (!POSSIBLE_ADDRESS_PATTERN.test(text)) return <Txt {...props}>{text}</Txt>;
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
