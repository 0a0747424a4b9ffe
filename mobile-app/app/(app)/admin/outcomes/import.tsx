export { OutcomeImportScreen as default } from '../../../../src/features/outcomesAdmin/OutcomeImportScreen';
