import ImportScreen from '../../screens/trainer/ImportScreen';
import ReviewScreen from '../../screens/trainer/ReviewScreen';

export const IMPORT_ROUTES = [
  { name: 'Import', path: 'import', title: 'Import', component: ImportScreen },
  { name: 'ImportForClient', path: 'import/:linkId', title: 'Import', component: ImportScreen },
  { name: 'Review', path: 'review', title: 'Review', component: ReviewScreen },
].map((route) => ({ ...route, role: 'trainer' }));
