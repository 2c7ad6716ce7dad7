export const LOOPBACK_HOST = '127.0.0.1';

export interface ServicePorts {
  server: number;
  preview: number;
  inbox: number;
  smtp: number;
}

function listPortsFrom(firstPort: number): ServicePorts {
  return {server: firstPort, preview: firstPort + 1, inbox: firstPort + 2, smtp: firstPort + 3};
}

export const DEV_PORTS = listPortsFrom(Number(process.env.PORT || 4000));
export const E2E_PORTS = listPortsFrom(Number(process.env.E2E_PORT || 4100));
export const BENCH_PORTS = listPortsFrom(Number(process.env.BENCH_PORT || 4200));
export const METRO_PORT = Number(process.env.RCT_METRO_PORT || 8081);

export function buildLocalUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}
