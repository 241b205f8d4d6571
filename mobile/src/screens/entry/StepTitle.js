import { Down } from '../../components/Layout';
import Txt from '../../components/Txt';

export default function StepTitle({ title, text, center }) {
  return (
    <Down gap={4}>
      <Txt kind="title" role="heading" center={center}>
        {title}
      </Txt>
      <Txt color="supporting" center={center}>
        {text}
      </Txt>
    </Down>
  );
}
