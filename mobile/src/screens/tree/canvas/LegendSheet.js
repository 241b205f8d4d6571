import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Sheet from '../../../components/Sheet';
import Txt from '../../../components/Txt';
import { t } from '../../../i18n';
import { useColors } from '../../../theme';
import { LINE_STYLES, getStrokeProps } from './appearance';

function LineSample({ styleName }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={34} height={12}>
        <Path d="M3 6H31" {...getStrokeProps(colors, styleName, 1)} />
      </Svg>
    </View>
  );
}

export default function LegendSheet({ onClose }) {
  return (
    <Sheet title={t('tree.legend.title')} onClose={onClose}>
      <Txt color="supporting">{t('tree.legend.text')}</Txt>
      <RowGroup>
        {Object.keys(LINE_STYLES).map((styleName) => (
          <Row
            key={styleName}
            leading={<LineSample styleName={styleName} />}
            title={t(`tree.legend.${styleName}`)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
