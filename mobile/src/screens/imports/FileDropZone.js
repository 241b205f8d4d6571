import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import { Down } from '../../components/Layout';
import Txt from '../../components/Txt';
import { pickBrowserFile, watchFileDrop } from '../../device/browserFiles';
import useTask from '../../hooks/useTask';
import { t } from '../../i18n';
import { themed, tint } from '../../theme';

/** Calls `onFile(file)` with a file that is chosen, or dropped anywhere on the page. Browser only. */
export default function FileDropZone({ icon, title, hint, isBusy, onFile }) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [isHovering, setIsHovering] = useState(false);

  useEffect(() => {
    if (!isFocused) return undefined;
    return watchFileDrop({ onDrop: (file) => isBusy || onFile(file), onHover: setIsHovering });
  }, [isBusy, isFocused, onFile]);

  const pick = useTask(async () => {
    const file = await pickBrowserFile();
    if (file) onFile(file);
  });

  return (
    <Down center style={[styles.zone, isHovering && styles.hovering]}>
      <IconTile round icon={icon} size={64} />
      <Txt kind="heading" center>
        {title}
      </Txt>
      <Button
        icon="folder-open"
        title={isBusy ? t('imports.readingFile') : t('imports.chooseFile')}
        busy={isBusy}
        onPress={pick.run}
      />
      <Txt kind="caption" center>
        {hint}
      </Txt>
    </Down>
  );
}

const useStyles = themed((colors) => ({
  zone: {
    padding: 20,
    borderRadius: 24,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: tint(colors.violet, 0.6),
    backgroundColor: tint(colors.fill, 0.06),
  },
  hovering: { borderStyle: 'solid', borderColor: colors.violet, backgroundColor: tint(colors.fill, 0.18) },
}));
