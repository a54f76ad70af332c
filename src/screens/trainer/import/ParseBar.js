import { formatCount } from '@chalkpost/domain/format';
import { isReviewOf } from '@chalkpost/domain/review/createReview';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Button from '../../../components/common/Button';
import ConfirmDialog from '../../../components/common/ConfirmDialog';
import ErrorNotice from '../../../components/common/ErrorNotice';
import Notice from '../../../components/common/Notice';
import Row from '../../../components/common/Row';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import { useStoredReview } from '../../../hooks/import/useReview';

/** The Parse button and its messages. `parse` is the mutation; `children` stand before the button. */
export default function ParseBar({ parse, draft, unit, isReading, onOpenReview, children }) {
  const isOnline = useIsOnline();
  const [review, setReview] = useStoredReview();
  const [isConfirming, setIsConfirming] = useState(false);

  function startParse() {
    setIsConfirming(false);
    const onSuccess = (newReview) => {
      setReview(newReview);
      onOpenReview();
    };
    parse.mutate({ draft, unit }, { onSuccess });
  }

  function handleParse() {
    Keyboard.dismiss();
    if (!review?.actions.length) startParse();
    else if (isReviewOf(review, draft, unit)) onOpenReview();
    else setIsConfirming(true);
  }

  return (
    <>
      {isOnline ? (
        <ErrorNotice error={parse.error} />
      ) : (
        <Notice tone="warning" icon="cloud-offline-outline" title="Parsing needs a connection" />
      )}
      <Row>
        {children}
        <Button
          label="Parse"
          icon="sparkles"
          isLoading={parse.isPending}
          disabled={!isOnline || isReading || draft.text.trim() === ''}
          onPress={handleParse}
          style={styles.button}
        />
      </Row>
      {isConfirming && (
        <ConfirmDialog
          title="Parse again?"
          message={`Review will start over, without the ${formatCount(review.actions.length, 'change')} you made there.`}
          confirmLabel="Parse again"
          cancelLabel="Keep my review"
          isDestructive
          onConfirm={startParse}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
