import { Down } from '../../components/Layout';
import LinkedText from '../../components/LinkedText';
import Screen from '../../components/Screen';
import Txt from '../../components/Txt';
import useRuntime from '../../hooks/useRuntime';
import { t } from '../../i18n';

const SECTIONS = {
  terms: ['service', 'content', 'conduct', 'children', 'moderation', 'plans', 'limits', 'ending', 'contact'],
  privacy: [
    'collected',
    'audience',
    'location',
    'ai',
    'providers',
    'device',
    'retention',
    'rights',
    'contact',
  ],
};

function LegalPage({ documentName }) {
  const contact = useRuntime().settings.operatorContact;
  return (
    <Screen title={t(`legal.${documentName}`)}>
      {SECTIONS[documentName].map((section) => (
        <Down key={section} gap={4}>
          <Txt kind="heading" size={16} role="heading" aria-level={2}>
            {t(`legal.${documentName}.${section}.title`)}
          </Txt>
          <LinkedText selectable text={t(`legal.${documentName}.${section}.text`, { contact })} />
        </Down>
      ))}
    </Screen>
  );
}

export const Terms = () => <LegalPage documentName="terms" />;
export const PrivacyPolicy = () => <LegalPage documentName="privacy" />;
