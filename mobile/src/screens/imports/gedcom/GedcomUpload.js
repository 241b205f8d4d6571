import { useDispatch } from 'react-redux';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import useTask from '../../../hooks/useTask';
import { t } from '../../../i18n';
import { uploadGedcom } from '../../../store/imports';
import FileDropZone from '../FileDropZone';
import ImportAccess from '../ImportAccess';

const STEPS = [
  { name: 'export', icon: 'document-text', color: 'amber' },
  { name: 'review', icon: 'eye', color: 'link' },
  { name: 'undo', icon: 'arrow-undo', color: 'positive' },
];

export default function GedcomUpload({ navigation }) {
  const dispatch = useDispatch();
  const upload = useTask(
    async (file) => {
      const importId = await dispatch(uploadGedcom(file));
      if (navigation.isFocused()) navigation.replace('GedcomImport', { importId });
    },
    { inline: true },
  );

  return (
    <Screen title={t('imports.GedcomUpload')}>
      <ImportAccess>
        <FileDropZone
          icon="git-network"
          title={t('gedcom.drop')}
          hint={t('gedcom.dropHint')}
          isBusy={upload.busy}
          onFile={upload.run}
        />
        <Notice text={upload.error} />
        <RowGroup label={t('gedcom.steps')}>
          {STEPS.map(({ name, ...icon }) => (
            <Row
              key={name}
              {...icon}
              title={t(`gedcom.step.${name}`)}
              detail={t(`gedcom.step.${name}Text`)}
            />
          ))}
        </RowGroup>
      </ImportAccess>
    </Screen>
  );
}
