import ImportScreen from '../../screens/trainer/ImportScreen';

export const IMPORT_ROUTES = [
  { name: 'Import', path: 'import', title: 'Import', component: ImportScreen },
  { name: 'ImportForClient', path: 'import/:linkId', title: 'Import', component: ImportScreen },
].map((route) => ({ ...route, role: 'trainer' }));
