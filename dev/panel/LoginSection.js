import Button from '../../src/components/common/Button';
import Row from '../../src/components/common/Row';
import { useServices } from '../../src/context/ServicesContext';
import { DEMO_CLIENTS, DEMO_TRAINER } from '../demo/people';
import { signInAs } from '../testLogin';
import PanelSection from './PanelSection';

export default function LoginSection({ onSignIn }) {
  const { auth } = useServices();

  async function handleSignIn(userId) {
    await signInAs(auth, userId);
    onSignIn();
  }

  return (
    <PanelSection title="Demo logins">
      <Row wrap>
        <Button
          label={`${DEMO_TRAINER.name} (trainer)`}
          isCompact
          onPress={() => handleSignIn(DEMO_TRAINER.id)}
        />
        {DEMO_CLIENTS.map(({ id, name }) => (
          <Button
            key={id}
            label={name}
            variant="tonal"
            isCompact
            onPress={() => handleSignIn(id)}
          />
        ))}
      </Row>
    </PanelSection>
  );
}
