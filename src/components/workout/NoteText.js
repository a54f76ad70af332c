import { useState } from 'react';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Column from '../common/Column';
import Icon from '../common/Icon';
import Row from '../common/Row';

const MAX_PREVIEW_LENGTH = 240;

/** A note or comment beside its icon. A long one is cut until it is expanded. */
export default function NoteText({ text, icon = 'document-text-outline', tone = 'secondary' }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (!text) return null;
  const isLong = text.length > MAX_PREVIEW_LENGTH;
  return (
    <Row align="flex-start">
      <Icon name={icon} size={18} tone={tone} />
      <Column gap="none" flex={1}>
        <AppText variant="small" numberOfLines={isLong && !isExpanded ? 3 : undefined}>
          {text}
        </AppText>
        {isLong && (
          <Button
            label={isExpanded ? 'Show less' : 'Show more'}
            variant="text"
            isCompact
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Column>
    </Row>
  );
}
