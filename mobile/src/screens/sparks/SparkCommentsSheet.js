import { ScrollView, StyleSheet } from 'react-native';
import LinkedText from '../../components/LinkedText';
import Sheet from '../../components/Sheet';
import { t } from '../../i18n';
import CommentBar from '../wall/CommentBar';
import Comments from '../wall/Comments';

export default function SparkCommentsSheet({ spark, onClose }) {
  return (
    <Sheet scroll={false} title={t('sparks.comments')} onClose={onClose}>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {Boolean(spark.text) && <LinkedText selectable size={15} text={spark.text} />}
        <Comments postId={spark.id} />
      </ScrollView>
      <CommentBar post={spark} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingLeft: 24, paddingRight: 14, paddingVertical: 8 },
});
