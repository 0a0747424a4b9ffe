import { readdirSync } from 'node:fs';

// Loading React Native and the app takes longer than most of these tests, so they share one load.
describe.each(readdirSync(`${__dirname}/app`))('%s', (file) => {
  jest.requireActual(`./app/${file}`);
});
