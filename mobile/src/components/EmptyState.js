import { StyleSheet } from 'react-native';
import Button from './Button';
import IconTile from './IconTile';
import { Down } from './Layout';
import Txt from './Txt';

/** Says why there is nothing here and what to do next. `action` takes a `Button`'s props. */
export default function EmptyState({ icon, color, title, text, action }) {
  return (
    <Down center style={styles.space}>
      <IconTile round icon={icon} color={color} size={100} />
      <Txt kind="title" center>
        {title}
      </Txt>
      {text && (
        <Txt color="supporting" center>
          {text}
        </Txt>
      )}
      {action && <Button small {...action} />}
    </Down>
  );
}

const styles = StyleSheet.create({
  space: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 24, paddingVertical: 32 },
});
