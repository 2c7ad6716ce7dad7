import which from 'which';

const COMMAND_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function findChromiumPath(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    COMMAND_NAMES.map(name => which.sync(name, {nothrow: true})).find(Boolean);
  if (!executablePath) {
    throw new Error(`Set CHROMIUM_PATH, or add one of ${COMMAND_NAMES.join(', ')} to PATH`);
  }
  return executablePath;
}
