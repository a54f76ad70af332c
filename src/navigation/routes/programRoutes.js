import AssignScreen from '../../screens/trainer/AssignScreen';
import ProgramEditorScreen from '../../screens/trainer/ProgramEditorScreen';
import ProgramsScreen from '../../screens/trainer/ProgramsScreen';

export const PROGRAM_ROUTES = [
  { name: 'Programs', path: 'programs', title: 'Programs', component: ProgramsScreen },
  {
    name: 'ProgramEditor',
    path: 'programs/:programId',
    title: 'Program Editor',
    component: ProgramEditorScreen,
  },
  { name: 'Assign', path: 'programs/:programId/assign', title: 'Assign', component: AssignScreen },
].map((route) => ({ ...route, role: 'trainer' }));
