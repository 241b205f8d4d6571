import { useState } from 'react';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import { Down } from '../../components/Layout';
import Row from '../../components/Row';
import Txt from '../../components/Txt';
import { t } from '../../i18n';
import { themed } from '../../theme';

const TOPICS = [
  { key: 'invite', icon: 'person-add', color: 'violet' },
  { key: 'audience', icon: 'eye', color: 'link' },
  { key: 'signIn', icon: 'key', color: 'amber' },
  { key: 'textSize', icon: 'text', color: 'pink' },
  { key: 'offline', icon: 'cloud-offline', color: 'notice' },
  { key: 'location', icon: 'location', color: 'positive' },
  { key: 'alerts', icon: 'notifications', color: 'amber' },
  { key: 'safety', icon: 'flag', color: 'negative' },
  { key: 'leave', icon: 'download', color: 'aqua' },
];

export default function FaqList() {
  const styles = useStyles();
  const [expandedKey, setExpandedKey] = useState(null);
  return (
    <Down gap={8}>
      <Txt kind="label" role="heading" aria-level={2} style={styles.label}>
        {t('help.commonQuestions')}
      </Txt>
      {TOPICS.map(({ key, icon, color }) => {
        const isExpanded = key === expandedKey;
        return (
          <View key={key} style={[styles.topic, isExpanded && styles.expanded]}>
            <Row
              icon={icon}
              color={color}
              title={t(`faq.${key}.question`)}
              aria-expanded={isExpanded}
              trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="faint" />}
              onPress={() => setExpandedKey(isExpanded ? null : key)}
            />
            {isExpanded && <Txt style={styles.answer}>{t(`faq.${key}.answer`)}</Txt>}
          </View>
        );
      })}
    </Down>
  );
}

const useStyles = themed((colors) => ({
  label: { marginLeft: 4 },
  topic: { borderRadius: 14, borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.panel },
  expanded: { borderColor: colors.positive },
  answer: { padding: 14, paddingTop: 0 },
}));
