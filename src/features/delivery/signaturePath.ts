import {MAX_SIGNATURE_LENGTH} from '../../domain';

/** The coordinate space of `signature_path`, whatever the size of the pad that drew it. */
export const SIGNATURE_SIZE = {width: 600, height: 360};

interface PadPoint {
  x: number;
  y: number;
  padWidth: number;
}

function formatPoint({x, y, padWidth}: PadPoint): string {
  const {width, height} = SIGNATURE_SIZE;
  const scaleCoordinate = (value: number, max: number) =>
    Math.min(Math.max(Math.round((value * width) / padWidth), 0), max);
  return `${scaleCoordinate(x, width)} ${scaleCoordinate(y, height)}`;
}

function appendCommands(path: string, commands: string): string {
  const isRepeated = path.endsWith(commands);
  return isRepeated || path.length + commands.length > MAX_SIGNATURE_LENGTH
    ? path
    : path + commands;
}

/** The zero-length line makes a tap visible as a dot. */
export function startStroke(path: string, point: PadPoint): string {
  return appendCommands(path, `M${formatPoint(point)}L${formatPoint(point)}`);
}

export function extendStroke(path: string, point: PadPoint): string {
  return path === '' ? startStroke(path, point) : appendCommands(path, `L${formatPoint(point)}`);
}
