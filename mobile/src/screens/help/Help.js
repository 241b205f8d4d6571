import Button from '../../components/Button';
import FeedState from '../../components/FeedState';
import FrostedCard from '../../components/FrostedCard';
import IconTile from '../../components/IconTile';
import { Across, Down } from '../../components/Layout';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Txt from '../../components/Txt';
import { useTickets } from '../../hooks/useHelp';
import { t } from '../../i18n';
import FaqList from './FaqList';
import TicketRow from './TicketRow';

function ContactCard({ onPress }) {
  return (
    <FrostedCard>
      <Down>
        <Across gap={12}>
          <IconTile icon="chatbubbles" color="positive" size={48} />
          <Down grow gap={2}>
            <Txt kind="heading">{t('help.contactTitle')}</Txt>
            <Txt color="supporting">{t('help.contactText')}</Txt>
          </Down>
        </Across>
        <Button title={t('help.ask')} onPress={onPress} />
      </Down>
    </FrostedCard>
  );
}

function TicketList() {
  const tickets = useTickets();
  if (tickets.status === 'failed') return <FeedState feed={tickets} />;
  if (tickets.docs.length === 0) return null;
  return (
    <RowGroup label={t('help.yourQuestions')}>
      {tickets.docs.map((ticket) => (
        <TicketRow key={ticket.id} ticket={ticket} />
      ))}
      {tickets.hasMore && <Button look="quiet" title={t('help.showOlder')} onPress={tickets.loadMore} />}
    </RowGroup>
  );
}

export default function Help({ navigation }) {
  return (
    <Screen title={t('help.title')}>
      <ContactCard onPress={() => navigation.navigate('NewQuestion')} />
      <TicketList />
      <FaqList />
      <RowGroup label={t('help.about')}>
        <Row icon="document-text" title={t('legal.terms')} onPress={() => navigation.navigate('Terms')} />
        <Row
          icon="shield-checkmark"
          color="aqua"
          title={t('legal.privacy')}
          onPress={() => navigation.navigate('PrivacyPolicy')}
        />
      </RowGroup>
    </Screen>
  );
}
