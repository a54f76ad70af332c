import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import AppText from '../../src/components/common/AppText';
import Touchable from '../../src/components/common/Touchable';
import { PALETTES, SPACING } from '../../src/constants/theme';
import { ServicesContext } from '../../src/context/ServicesContext';
import ThemeProvider from '../../src/context/ThemeProvider';
import BillingSection from './BillingSection';
import HealthSection from './HealthSection';
import LoginSection from './LoginSection';
import MailSection from './MailSection';
import MediaStoreSection from './MediaStoreSection';
import PushSection from './PushSection';
import ShareSection from './ShareSection';

/** Stands above the app instead of over it, so that it covers no control. */
export default function DevPanel({ services, adminDatabase, children }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <SafeAreaProvider>
      <ThemeProvider appearance="dark">
        <SafeAreaView edges={['top']} testID="dev-panel" style={styles.panel}>
          <Touchable
            aria-expanded={isOpen}
            onPress={() => setIsOpen(!isOpen)}
            style={styles.toggle}
          >
            <AppText variant="caption" tone="secondary">
              {isOpen ? 'Hide dev panel' : 'Dev panel: logins, mail, pushes'}
            </AppText>
          </Touchable>
          {isOpen && (
            <ServicesContext value={services}>
              <ScrollView contentContainerStyle={styles.sections}>
                <LoginSection onSignIn={() => setIsOpen(false)} />
                <MailSection adminDatabase={adminDatabase} />
                <PushSection adminDatabase={adminDatabase} />
                <ShareSection />
                <BillingSection />
                <HealthSection />
                <MediaStoreSection />
              </ScrollView>
            </ServicesContext>
          )}
        </SafeAreaView>
        <View style={styles.app}>{children}</View>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '45%', backgroundColor: PALETTES.dark.surface },
  toggle: { alignItems: 'center', padding: SPACING.xs },
  sections: { gap: SPACING.md, padding: SPACING.md },
  app: { flex: 1 },
});
