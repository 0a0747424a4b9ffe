export { ForumRulesScreen as default } from '../../src/features/privacy/TermsScreens';
