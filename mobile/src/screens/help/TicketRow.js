import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { excerpt } from '@porchlight/core/text';
import Row from '../../components/Row';
import SendState from '../../components/SendState';
import { t } from '../../i18n';

const ICON_BY_STATUS = {
  open: { icon: 'time', color: 'amber' },
  answered: { icon: 'chatbubble-ellipses', color: 'positive' },
  closed: { icon: 'checkmark-done', color: 'supporting' },
};

export default function TicketRow({ ticket }) {
  const navigation = useNavigation();
  const title = excerpt(ticket.question);
  if (ticket.parcelId) {
    return (
      <>
        <Row icon="help-circle" title={title} />
        <SendState parcelId={ticket.parcelId} style={styles.sendState} />
      </>
    );
  }
  return (
    <Row
      {...ICON_BY_STATUS[ticket.status]}
      title={title}
      detail={t(`help.status.${ticket.status}`)}
      onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}
    />
  );
}

const styles = StyleSheet.create({
  sendState: { marginHorizontal: 15, marginBottom: 12 },
});
