export { DutyListsScreen as default } from '../../src/features/duty/DutyListsScreen';
