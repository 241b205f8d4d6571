import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import IconButton from '../../../components/IconButton';
import { Across } from '../../../components/Layout';
import { t } from '../../../i18n';
import { PILL, shadows, themed } from '../../../theme';
import LegendSheet from './LegendSheet';

const ZOOM_STEP = 1.5;

const ToolButton = (props) => <IconButton fill={null} color="body" {...props} />;

export default function CanvasToolbar({ onZoom, onFit, onFindSelf }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  return (
    <Across gap={0} style={styles.toolbar}>
      <ToolButton icon="remove" label={t('tree.zoomOut')} onPress={() => onZoom(1 / ZOOM_STEP)} />
      <ToolButton icon="add" label={t('tree.zoomIn')} onPress={() => onZoom(ZOOM_STEP)} />
      <ToolButton icon="scan" label={t('tree.fit')} onPress={onFit} />
      {onFindSelf && (
        <ToolButton icon="locate" color="violet" label={t('tree.findSelf')} onPress={onFindSelf} />
      )}
      <ToolButton
        icon="git-compare"
        color="aqua"
        label={t('kinship.title')}
        onPress={() => navigation.navigate('Kinship')}
      />
      <ToolButton
        icon="help-circle-outline"
        label={t('tree.legend.title')}
        onPress={() => setIsLegendOpen(true)}
      />
      {isLegendOpen && <LegendSheet onClose={() => setIsLegendOpen(false)} />}
    </Across>
  );
}

const useStyles = themed((colors) => ({
  toolbar: {
    alignSelf: 'center',
    paddingHorizontal: 6,
    borderRadius: PILL,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
    boxShadow: shadows.low,
  },
}));
