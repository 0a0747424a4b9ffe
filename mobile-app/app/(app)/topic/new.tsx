export { NewTopicScreen as default } from '../../../src/features/forum/NewTopicScreen';
