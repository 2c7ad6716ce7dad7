/** Runs adb with `adbArguments` and returns its standard output. */
type AdbRunner = (...adbArguments: string[]) => string;

/** Omits devices that are still booting or have not authorised this computer. */
function listReadySerials(runAdb: AdbRunner): string[] {
  return runAdb('devices').match(/^\S+(?=\tdevice\b)/gm) ?? [];
}

/** Returns a function that forwards `ports` to the host from each device attached since its last call. */
export function createPortReverser(runAdb: AdbRunner, ports: number[]): () => void {
  let reversedSerials: string[] = [];

  return () => {
    const serials = listReadySerials(runAdb);
    const newSerials = serials.filter(serial => !reversedSerials.includes(serial));
    for (const serial of newSerials) {
      ports.forEach(port => runAdb('-s', serial, 'reverse', `tcp:${port}`, `tcp:${port}`));
    }
    reversedSerials = serials;
  };
}
