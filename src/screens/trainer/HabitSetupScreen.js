import { useState } from 'react';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import { useTemplateQuery } from '../../hooks/checkIns/useCheckInReview';
import { useHabitsQuery } from '../../hooks/habits/useHabitQueries';
import { useActiveLinksQuery } from '../../hooks/links/useLinks';
import { openTab } from '../../utils/navigation';
import CopySetupSheet from './habitSetup/CopySetupSheet';
import HabitsSection from './habitSetup/HabitsSection';
import TemplateSection from './habitSetup/TemplateSection';

export default function HabitSetupScreen({ navigation, route }) {
  const { linkId } = route.params;
  const linksQuery = useActiveLinksQuery();
  const habitsQuery = useHabitsQuery(linkId);
  const templateQuery = useTemplateQuery(linkId);
  const [isCopying, setIsCopying] = useState(false);
  const link = linksQuery.data?.find(({ id }) => id === linkId);

  function renderSetup(links, habits, template) {
    const otherLinks = links.filter(({ id }) => id !== linkId);
    const hasSetup = template !== null || habits.some(({ active }) => active);
    return (
      <>
        <HabitsSection linkId={linkId} habits={habits} />
        <TemplateSection linkId={linkId} template={template} />
        {hasSetup && otherLinks.length > 0 && (
          <Button
            label="Copy to other clients"
            icon="copy-outline"
            variant="tonal"
            onPress={() => setIsCopying(true)}
          />
        )}
        {isCopying && (
          <CopySetupSheet
            links={otherLinks}
            habits={habits}
            template={template}
            onClose={() => setIsCopying(false)}
          />
        )}
      </>
    );
  }

  return (
    <Screen title="Habits & Check-in setup" subtitle={link?.clientName}>
      {linksQuery.data && !link ? (
        <EmptyState
          icon="person-remove-outline"
          title="No longer your client"
          message="Habits and check-ins can only be set for a current client."
          action={{ label: 'Back to Clients', onPress: () => openTab(navigation, 'Clients') }}
        />
      ) : (
        <QueryBoundary queries={[linksQuery, habitsQuery, templateQuery]}>
          {renderSetup}
        </QueryBoundary>
      )}
    </Screen>
  );
}
