import type {AppStateMonitor, PrinterTransport, Unsubscribe} from '../../platform';
import {CHUNK_SIZE_BYTES, createWritePacer} from './writePacer';

export const IDLE_DISCONNECT_MS = 10_000;
/** Closing the link sooner than this after a write can truncate the output. */
export const DRAIN_DURATION_MS = 2_000;

/**
 * The link to one printer at a time. It opens on demand and closes when idle, because a printer
 * accepts one connection and other phones may share it. Calls to `send` must not overlap.
 */
export class PrinterConnection {
  private readonly transport: PrinterTransport;
  private readonly appState: AppStateMonitor;
  private readonly recordChunk = createWritePacer();
  private connectedDeviceId: string | null = null;
  private disconnection: Promise<void> = Promise.resolve();
  private idleTimer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribeFromAppState: Unsubscribe | undefined;

  constructor(transport: PrinterTransport, appState: AppStateMonitor) {
    this.transport = transport;
    this.appState = appState;
  }

  /** The first segment must print nothing: it is sent again if an open link turns out stale. */
  async send(
    deviceId: string,
    segments: Iterable<Uint8Array>,
    isCancelled: () => boolean,
  ): Promise<void> {
    this.cancelIdleDisconnect();
    try {
      let isFirstSegment = true;
      for (const segment of segments) {
        if (isCancelled()) {
          break;
        }
        await (isFirstSegment ? this.open(deviceId, segment) : this.write(deviceId, segment));
        isFirstSegment = false;
      }
    } catch (error) {
      this.disconnect();
      throw error;
    }
    this.scheduleIdleDisconnect();
  }

  disconnect(): void {
    this.cancelIdleDisconnect();
    if (this.connectedDeviceId) {
      this.disconnection = this.transport.disconnect(this.connectedDeviceId);
      this.connectedDeviceId = null;
    }
  }

  private async open(deviceId: string, preamble: Uint8Array): Promise<void> {
    if (this.connectedDeviceId === deviceId) {
      try {
        return await this.write(deviceId, preamble);
      } catch {
        // The printer closed the link since the last job. Reconnect below.
      }
    }
    this.disconnect();
    await this.disconnection;
    await this.transport.connect(deviceId);
    this.connectedDeviceId = deviceId;
    await this.write(deviceId, preamble);
  }

  private async write(deviceId: string, segment: Uint8Array): Promise<void> {
    for (let offset = 0; offset < segment.length; offset += CHUNK_SIZE_BYTES) {
      const chunk = segment.subarray(offset, offset + CHUNK_SIZE_BYTES);
      await this.transport.writeChunk(deviceId, chunk);
      const delayMs = this.recordChunk(chunk);
      await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    }
  }

  private scheduleIdleDisconnect(): void {
    const drainedAt = Date.now() + DRAIN_DURATION_MS;
    this.idleTimer = setTimeout(() => this.disconnect(), IDLE_DISCONNECT_MS);
    // Timers stop in the background, where a locked phone would otherwise hold the printer.
    this.unsubscribeFromAppState = this.appState.subscribe(isForeground => {
      if (!isForeground && Date.now() >= drainedAt) {
        this.disconnect();
      }
    });
  }

  private cancelIdleDisconnect(): void {
    clearTimeout(this.idleTimer);
    this.unsubscribeFromAppState?.();
  }
}
