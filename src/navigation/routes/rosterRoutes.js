import ClientDetailScreen from '../../screens/trainer/ClientDetailScreen';
import ClientsScreen from '../../screens/trainer/ClientsScreen';
import InviteScreen from '../../screens/trainer/InviteScreen';

export const ROSTER_ROUTES = [
  { name: 'Clients', path: 'clients', title: 'Clients', component: ClientsScreen, role: 'trainer' },
  { name: 'Invite', path: 'invite', title: 'Invite', component: InviteScreen, role: 'trainer' },
  {
    name: 'ClientDetail',
    path: 'clients/:linkId/:tab?',
    title: 'Client',
    component: ClientDetailScreen,
    role: 'trainer',
  },
];
