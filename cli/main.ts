import { version } from '../package.json';
import { analyzeCommand } from './analyze/analyzeCommand';
import { HELP } from './help';
import { serveCommand } from './serveCommand';
import { UsageError } from './UsageError';

async function main(args: string[]): Promise<number> {
  const flags = args.includes('--') ? args.slice(0, args.indexOf('--')) : args;
  const [command, ...rest] = args;
  if (flags.includes('--help') || flags.includes('-h')) console.log(HELP);
  else if (flags.includes('--version') || flags.includes('-v')) console.log(version);
  else if (command === 'analyze') return analyzeCommand(rest);
  else if (command === undefined) await serveCommand();
  else throw new UsageError(`There is no command "${command}".`);
  return 0;
}

// A reader that has seen enough, such as `head`, closes the pipe.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

main(process.argv.slice(2)).then(
  (exitCode) => (process.exitCode = exitCode),
  (error: Error) => {
    const isUsage = error instanceof UsageError;
    console.error(isUsage ? `${error.message}\nSee kick-feedback --help.` : error.message);
    process.exitCode = isUsage ? 2 : 1;
  },
);
