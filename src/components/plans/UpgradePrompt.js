import Button from '../common/Button';
import Notice from '../common/Notice';

export default function UpgradePrompt({ refusal, onUpgrade }) {
  return (
    <Notice tone="warning" title={refusal.message} detail={refusal.detail}>
      <Button label="See plans" isCompact onPress={onUpgrade} />
    </Notice>
  );
}
