// Starts the API, the worker, the stand-in app and Expo. When one exits, the others stop.
import {
  createConcurrently,
  KillOthers,
  LogError,
  LogExit,
  Logger,
  LogOutput,
} from 'concurrently';
import {DEFAULT_BUNDLER_PORT, getPorts} from '../dev/ports';

const ports = getPorts(process.env.DEV_PORT ?? DEFAULT_BUNDLER_PORT);

const createServerCommand = (name, command) => ({
  name,
  command: `poetry run ${command}`,
  cwd: 'server',
});

console.log(`
  App in a browser  http://localhost:${ports.bundler}
  Sign-in codes     http://localhost:${ports.standIn}
  API               http://localhost:${ports.api}
`);

const logger = new Logger({});
const {commands, result} = createConcurrently(
  [
    createServerCommand(
      'api',
      `uvicorn dev.main:app --host 0.0.0.0 --port ${ports.api} --reload --reload-dir app --reload-dir dev`,
    ),
    createServerCommand(
      'worker',
      'celery --quiet --app dev.main:worker worker --beat --pool threads --concurrency 2',
    ),
    createServerCommand(
      'stand-in',
      `uvicorn dev.stand_in.main:app --host 0.0.0.0 --port ${ports.standIn} --log-level warning`,
    ),
    // Raw mode gives Expo the terminal, for its QR code and key commands.
    {
      name: 'expo',
      command: `expo start dev --port ${ports.bundler}`,
      raw: true,
    },
  ],
  {
    logger,
    outputStream: process.stdout,
    prefixColors: 'auto',
    controllers: [
      new LogError({logger}),
      new LogOutput({logger}),
      new LogExit({logger}),
      new KillOthers({logger, conditions: ['success', 'failure']}),
    ],
  },
);

// Ctrl-C already reaches every process, and uvicorn aborts its shutdown on a second SIGINT.
for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) {
  process.on(signal, () => {
    process.exitCode = 0;
    commands.forEach(command => command.kill('SIGTERM'));
  });
}

result.catch(() => {
  process.exitCode ??= 1;
});
