import EmptyState from '../../components/EmptyState';
import FrostedCard from '../../components/FrostedCard';
import { Down } from '../../components/Layout';
import Screen from '../../components/Screen';
import SendState from '../../components/SendState';
import Txt from '../../components/Txt';
import { useUnsent } from '../../hooks/useOutbox';
import { t } from '../../i18n';

export default function Unsent() {
  const parcels = useUnsent();
  return (
    <Screen title={t('unsent.title')}>
      {parcels.length === 0 && (
        <EmptyState
          icon="checkmark-done"
          color="positive"
          title={t('unsent.none')}
          text={t('unsent.noneText')}
        />
      )}
      {parcels.map(({ id, about }) => (
        <FrostedCard key={id}>
          <Down gap={8}>
            <Txt kind="label">{about.what}</Txt>
            {Boolean(about.text) && <Txt selectable>{about.text}</Txt>}
            <SendState parcelId={id} />
          </Down>
        </FrostedCard>
      ))}
    </Screen>
  );
}
