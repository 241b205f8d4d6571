import { openBrowserAsync } from 'expo-web-browser';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Txt from '../../components/Txt';
import useRuntime from '../../hooks/useRuntime';
import useTask from '../../hooks/useTask';
import { t } from '../../i18n';
import { createHandoffUrl } from '../../store/handoff';
import { useColors } from '../../theme';
import { BROWSER_PATHS } from './paths';

export default function OpenInBrowser({ route }) {
  const dispatch = useDispatch();
  const colors = useColors();
  const { webUrl } = useRuntime().settings;
  const path = BROWSER_PATHS[route.name];

  const open = useTask(
    async () => {
      const url = await dispatch(createHandoffUrl(webUrl, path));
      await openBrowserAsync(url, { toolbarColor: colors.page, controlsColor: colors.violet });
    },
    { inline: true },
  );

  return (
    <Screen glow title={t(`imports.${route.name}`)}>
      <EmptyState icon="globe" color="link" title={t('handoff.openTitle')} text={t('handoff.openText')} />
      <Notice text={open.error} />
      <Button icon="open" title={t('handoff.open')} busy={open.busy} onPress={open.run} />
      <Txt kind="caption" center selectable>
        {t('handoff.onComputer', { url: `${webUrl}/${path}` })}
      </Txt>
    </Screen>
  );
}
