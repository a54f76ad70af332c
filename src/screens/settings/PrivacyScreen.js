import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';

const TOPICS = [
  {
    icon: 'person-outline',
    title: 'Your account',
    text: 'Your e-mail address signs you in, and no other user sees it. The people you train with see your name. A trainer also gets the time zone of each client.',
  },
  {
    icon: 'barbell-outline',
    title: 'Workouts, habits, check-ins and photos',
    text: 'These belong to the client. The current trainer sees what was recorded with them, and a new trainer sees nothing earlier. Photos are stored without their location.',
  },
  {
    icon: 'heart-outline',
    title: 'Health data',
    text: 'Chalkpost reads steps, weight, heart rate and sleep only if a client switches each one on, and stores one value a day for their trainer to see. Switching one off deletes it. It is never used for advertising or by the reply assistant.',
  },
  {
    icon: 'chatbubble-outline',
    title: 'Messages',
    text: "A chat is between its trainer and client. When the trainer asks for a draft, the assistant reads the unanswered messages and recent workouts. Notifications never contain a message's text.",
  },
  {
    icon: 'document-text-outline',
    title: 'Programs and private notes',
    text: 'These belong to the trainer. A client sees only the programs sent to them. Imported files and photos are read and then discarded.',
  },
  {
    icon: 'trash-outline',
    title: 'Leaving',
    text: "When a trainer and client part, the trainer loses the client's data, and both keep the chat to read. Deleting your account erases all that you stored. Whoever runs this Chalkpost service administers its database.",
  },
];

export default function PrivacyScreen() {
  return (
    <Screen title="Privacy" subtitle="What is stored and who sees it">
      {TOPICS.map(({ icon, title, text }) => (
        <Card key={title} tabIndex={0}>
          <ListRow icon={icon} title={title} />
          <AppText tone="secondary">{text}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
