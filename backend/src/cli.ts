import { config as loadEnvFile } from 'dotenv';
import { grantCommand } from './commands/grant';
import { importOutcomesCommand } from './commands/importOutcomes';
import { repeatDeletionsCommand } from './commands/repeatDeletions';
import { runOrExplain } from './config/startupError';

const USAGE = `Usage: npm run admin -- COMMAND

  grant EMAIL            Make an existing account an administrator.
  import-outcomes FILE   Replace the outcomes of each subject and grade in a CSV or XLSX file.
                         If any row is bad, each is named and nothing is imported.
  repeat-deletions LOG   After a restore, delete again each account that the server's log says
                         was deleted. The log must be plain text, not compressed.

An outcomes file has a heading row, in English or Turkish and in any order:
  needed     subject (Ders), grade (Sınıf), text (Kazanım or Öğrenme Çıktısı)
  optional   unit (Ünite), week (Hafta; 3 or 3-5), code (Kod), topic (Konu),
             hours (Saat; of the whole unit), process components (Süreç Bileşenleri),
             assessment, social-emotional learning, values, literacy skills

DATABASE_URL is read from the environment or .env, and pending migrations are applied first.
Exit codes: 0 done, 1 refused or failed, 2 wrong usage.`;

const WRONG_USAGE = 2;

const COMMANDS = new Map([
  ['grant', { operand: 'EMAIL', run: grantCommand }],
  ['import-outcomes', { operand: 'FILE', run: importOutcomesCommand }],
  ['repeat-deletions', { operand: 'LOG', run: repeatDeletionsCommand }],
]);

function refuseUsage(reason: string): void {
  console.error(`${reason}\n\n${USAGE}`);
  process.exitCode = WRONG_USAGE;
}

await runOrExplain(async () => {
  const words = process.argv.slice(2);
  const [name, operand, ...spare] = words;
  if (name === 'help' || words.includes('--help') || words.includes('-h'))
    return console.log(USAGE);
  if (!name) return refuseUsage('Name a command.');
  const command = COMMANDS.get(name);
  if (!command) return refuseUsage(`There is no command “${name}”.`);
  if (!operand || spare.length > 0) return refuseUsage(`${name} takes one ${command.operand}.`);

  loadEnvFile({ quiet: true });
  console.log(await command.run(operand));
});
