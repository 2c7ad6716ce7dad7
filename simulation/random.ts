import {hash} from 'node:crypto';
import {v4 as createUuid} from 'uuid';

export interface Random {
  /** Returns a number in [0, 1). */
  getFraction(): number;
  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number;
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly [Item, ...Item[]]): Item;
  pickItem<Item>(items: readonly Item[]): Item | undefined;
  createId(): string;
}

export function createRandom(seed: string): Random {
  let drawCount = 0;
  const drawBytes = () => hash('md5', `${seed}:${drawCount++}`, 'buffer');
  const getFraction = () => drawBytes().readUInt32BE() / 2 ** 32;
  const getInteger = (min: number, max: number) =>
    min + Math.floor(getFraction() * (max - min + 1));
  return {
    getFraction,
    getInteger,
    getBoolean: probability => getFraction() < probability,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)] as Item,
    createId: () => createUuid({random: drawBytes()}),
  };
}
