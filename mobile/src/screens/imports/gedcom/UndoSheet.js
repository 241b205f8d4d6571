import { useMemo } from 'react';
import Button from '../../../components/Button';
import FeedState from '../../../components/FeedState';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Sheet from '../../../components/Sheet';
import Txt from '../../../components/Txt';
import useThunk from '../../../hooks/useThunk';
import useThunkResult from '../../../hooks/useThunkResult';
import { t } from '../../../i18n';
import { loadUndoPreview, undoImport } from '../../../store/imports';
import { formatPersonName } from '../../../utils/persons';
import PersonAvatar from '../../tree/PersonAvatar';
import formatNames from './formatNames';

function UndoPreview({ removedCount, removedNames, relationCount, restoredCount, keptCount, keptPersons }) {
  return (
    <>
      <RowGroup label={t('importUndo.removed')}>
        <Row
          icon="people"
          color="negative"
          title={t('importUndo.people', { count: removedCount })}
          detail={removedNames.length > 0 && formatNames(removedNames, removedCount)}
        />
        <Row icon="git-network" color="negative" title={t('importUndo.links', { count: relationCount })} />
        {restoredCount > 0 && (
          <Row icon="git-merge" color="negative" title={t('importUndo.merges', { count: restoredCount })} />
        )}
      </RowGroup>
      {keptCount > 0 && (
        <RowGroup label={t('importUndo.kept', { count: keptCount })}>
          {keptPersons.map((person) => (
            <Row
              key={person.id}
              leading={<PersonAvatar person={person} size={34} />}
              title={formatPersonName(person)}
              detail={t(`importUndo.reason.${person.reason}`)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

export default function UndoSheet({ importId, onClose }) {
  const preview = useThunkResult(useMemo(() => loadUndoPreview(importId), [importId]));
  const undo = useThunk(undoImport, { inline: true });
  const isLoaded = preview.status === 'live';
  return (
    <Sheet title={t('importUndo.title')} onClose={onClose}>
      <Txt>{t('importUndo.text')}</Txt>
      {isLoaded ? <UndoPreview {...preview.data} /> : <FeedState feed={preview} />}
      <Notice text={undo.error} />
      {isLoaded && (
        <Button
          look="danger"
          title={t('importUndo.confirm')}
          busy={undo.busy}
          onPress={() => undo.run(importId)}
        />
      )}
      <Button look="outline" title={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
