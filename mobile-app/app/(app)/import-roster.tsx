export { RosterImportScreen as default } from '../../src/features/rosterImport/RosterImportScreen';
