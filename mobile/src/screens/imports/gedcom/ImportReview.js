import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/ConfirmSheet';
import FeedState from '../../../components/FeedState';
import IconButton from '../../../components/IconButton';
import { Across, Down } from '../../../components/Layout';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import Txt from '../../../components/Txt';
import useGedcomReview from '../../../hooks/useGedcomReview';
import useThunk from '../../../hooks/useThunk';
import { t } from '../../../i18n';
import { cancelImport } from '../../../store/imports';
import ListScreen from '../ListScreen';
import CodePageNotice from './CodePageNotice';
import CountCard from './CountCard';
import DuplicateCard from './DuplicateCard';
import formatNames from './formatNames';
import NoticeList from './NoticeList';

const getDuplicateId = ({ person }) => person.id;

function DiscardButton({ importId }) {
  const navigation = useNavigation();
  const cancel = useThunk(cancelImport);
  const [isConfirming, setIsConfirming] = useState(false);

  // Navigates first, because cancelling deletes the document that this screen shows.
  function handleConfirm() {
    navigation.replace('GedcomUpload');
    return cancel.run(importId);
  }

  return (
    <>
      <IconButton icon="trash" label={t('gedcom.discard')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('gedcom.discardTitle')}
          text={t('gedcom.discardText')}
          confirm={t('common.discard')}
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function DuplicatesHeading({ review }) {
  const { preview, mergeCount, undecidedLikelyCount } = review;
  return (
    <Down gap={6}>
      <Txt kind="heading" role="heading" aria-level={2}>
        {t('duplicates.title', { count: preview.data.duplicates.length })}
      </Txt>
      <Txt color="supporting">{t('duplicates.text')}</Txt>
      <Across wrap>
        {undecidedLikelyCount > 0 && (
          <Button
            small
            look="outline"
            icon="git-merge"
            title={t('duplicates.mergeLikely', { count: undecidedLikelyCount })}
            onPress={review.mergeAllLikely}
          />
        )}
        {mergeCount > 0 && (
          <Button small look="outline" title={t('duplicates.reset')} onPress={review.resetMerges} />
        )}
      </Across>
    </Down>
  );
}

export default function ImportReview({ record }) {
  const review = useGedcomReview(record.id);
  const { preview, mergeCount, start } = review;
  const screenProps = { title: t('gedcom.reviewTitle'), actions: <DiscardButton importId={record.id} /> };
  if (!preview.data) {
    return (
      <Screen {...screenProps}>
        <FeedState feed={preview} />
      </Screen>
    );
  }

  const { personCount, relationCount, knownCount, sampleNames, notices, encoding, duplicates } = preview.data;
  const isReloading = preview.status === 'loading';
  const counts = { people: personCount, links: relationCount, ...(knownCount > 0 && { known: knownCount }) };

  const intro = (
    <>
      <CountCard
        icon="document-text"
        title={record.fileName}
        detail={t('gedcom.notYetImported')}
        counts={counts}
      >
        {sampleNames.length > 0 && <Txt>{formatNames(sampleNames, personCount)}</Txt>}
      </CountCard>
      {encoding && (
        <CodePageNotice
          encoding={encoding}
          codePages={preview.data.codePages}
          isBusy={isReloading}
          onChange={review.setCodePage}
        />
      )}
      <Notice tone="info" text={knownCount === personCount && t('gedcom.allKnown')} />
      <NoticeList notices={notices} />
      {duplicates.length > 0 && <DuplicatesHeading review={review} />}
    </>
  );

  const footer = (
    <>
      <Notice text={start.error} />
      {duplicates.length > 0 && (
        <Txt kind="caption" center>
          {t('duplicates.summary', { count: duplicates.length, mergeCount })}
        </Txt>
      )}
      <Button
        title={t('gedcom.start', { count: personCount - knownCount - mergeCount })}
        busy={start.busy}
        disabled={isReloading}
        onPress={start.run}
      />
    </>
  );

  const renderDuplicate = ({ item }) => (
    <DuplicateCard
      duplicate={item}
      mergeTarget={review.getMergeTarget(item)}
      onChange={(candidate) => review.setMergeTarget(item.person, candidate)}
    />
  );

  return (
    <ListScreen
      {...screenProps}
      intro={intro}
      footer={footer}
      data={duplicates}
      keyExtractor={getDuplicateId}
      renderItem={renderDuplicate}
    />
  );
}
