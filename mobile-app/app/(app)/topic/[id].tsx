export { TopicScreen as default } from '../../../src/features/forum/TopicScreen';
