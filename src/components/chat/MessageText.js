import { webUrlSchema } from '@chalkpost/domain/schemas/program';
import { tokenize } from 'linkifyjs';
import { StyleSheet, Text } from 'react-native';
import AppText from '../common/AppText';

export default function MessageText({ body, tone, onOpenUrl }) {
  function renderToken(token, index) {
    const url = token.toHref('https');
    if (!token.isLink || !webUrlSchema.safeParse(url).success) return token.toString();
    return (
      <Text
        key={index}
        role="link"
        style={styles.link}
        onPress={() => onOpenUrl(url)}
        onKeyDown={(event) => event.key === 'Enter' && onOpenUrl(url)}
      >
        {token.toString()}
      </Text>
    );
  }
  return (
    <AppText tone={tone} selectable>
      {tokenize(body).map(renderToken)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline', fontWeight: '600' },
});
