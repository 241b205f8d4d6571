import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { t } from '../../../i18n';
import navigateToTree from '../../tree/navigateToTree';
import CountCard from './CountCard';
import NoticeList from './NoticeList';
import OwnPersonChooser from './OwnPersonChooser';
import UndoSheet from './UndoSheet';

export default function ImportReport({ record: { id, fileName, report } }) {
  const navigation = useNavigation();
  const [isUndoOpen, setIsUndoOpen] = useState(false);
  const counts = {
    added: report.addedCount,
    links: report.relationCount,
    ...(report.mergedCount > 0 && { merged: report.mergedCount }),
    ...(report.knownCount > 0 && { known: report.knownCount }),
  };

  return (
    <>
      <CountCard
        icon="checkmark-circle"
        color="positive"
        title={t('gedcom.imported')}
        detail={fileName}
        counts={counts}
      />
      <OwnPersonChooser />
      <Button icon="git-network" title={t('gedcom.seeTree')} onPress={() => navigateToTree(navigation, {})} />
      <NoticeList notices={report.notices} />
      <RowGroup>
        <Row danger icon="arrow-undo" title={t('importUndo.action')} onPress={() => setIsUndoOpen(true)} />
      </RowGroup>
      {isUndoOpen && <UndoSheet importId={id} onClose={() => setIsUndoOpen(false)} />}
    </>
  );
}
