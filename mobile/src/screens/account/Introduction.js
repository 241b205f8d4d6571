import IconTile from '../../components/IconTile';
import { Down } from '../../components/Layout';
import StepTitle from '../entry/StepTitle';

export default function Introduction({ icon, color, title, text }) {
  return (
    <Down>
      <Down center>
        <IconTile round icon={icon} color={color} size={64} />
      </Down>
      <StepTitle center title={title} text={text} />
    </Down>
  );
}
