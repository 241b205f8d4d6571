import IconTile from '../../components/IconTile';
import { Across, Down } from '../../components/Layout';
import Txt from '../../components/Txt';

export default function SheetIntro({ text }) {
  return (
    <Across gap={14}>
      <IconTile round icon="navigate" color="positive" size={56} />
      <Down grow>
        <Txt>{text}</Txt>
      </Down>
    </Across>
  );
}
