import { createURL, openURL } from 'expo-linking';
import { useState } from 'react';
import Button from '../../src/components/common/Button';
import Row from '../../src/components/common/Row';
import TextField from '../../src/components/common/TextField';
import PanelSection from './PanelSection';

const SAMPLE_TEXT = 'Fri: Deadlift 3x5 140kg, Chin-ups 3x8, Side plank 2x30s each side';

/** Opens the app's share link. In a browser that reloads the page, like a cold start. */
export default function ShareSection() {
  const [text, setText] = useState(SAMPLE_TEXT);
  const handleShare = () => openURL(`${createURL('share')}?text=${encodeURIComponent(text)}`);
  return (
    <PanelSection title="Share from another app">
      <TextField
        label="Text to share"
        isLabelHidden
        multiline
        value={text}
        onChangeText={setText}
      />
      <Row>
        <Button label="Share to Chalkpost" variant="tonal" isCompact onPress={handleShare} />
      </Row>
    </PanelSection>
  );
}
