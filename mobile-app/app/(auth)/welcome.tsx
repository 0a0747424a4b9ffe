export { GreetingScreen as default } from '../../src/features/signIn/GreetingScreen';
