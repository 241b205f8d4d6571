import { useState } from 'react';
import Button from '../../../components/Button';
import ChoiceRow from '../../../components/ChoiceRow';
import Notice from '../../../components/Notice';
import RowGroup from '../../../components/RowGroup';
import Sheet from '../../../components/Sheet';
import { t } from '../../../i18n';

const formatCodePage = ({ script }) => t(`gedcom.script.${script}`);

/** Shows how the current code page spells some words of the file, and lets the admin pick another of `codePages`. */
export default function CodePageNotice({ encoding: { codePage, samples }, codePages, isBusy, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const text = t('gedcom.encoding', {
    script: formatCodePage(codePages.find(({ id }) => id === codePage)),
    samples: samples.join(', '),
    context: samples.length > 0 ? 'samples' : undefined,
  });

  function handleSelect(id) {
    setIsOpen(false);
    onChange(id);
  }

  return (
    <>
      <Notice tone="warning" icon="language" text={text}>
        <Button
          small
          look="outline"
          title={t('gedcom.changeScript')}
          busy={isBusy}
          onPress={() => setIsOpen(true)}
        />
      </Notice>
      <Sheet visible={isOpen} title={t('gedcom.scriptTitle')} onClose={() => setIsOpen(false)}>
        <RowGroup>
          {codePages.map((option) => (
            <ChoiceRow
              key={option.id}
              icon="language"
              title={formatCodePage(option)}
              detail={option.id}
              checked={option.id === codePage}
              onPress={() => handleSelect(option.id)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
