import type { Drawing } from '../drawing';
import { SYMBOL_SHAPES } from './symbolShapes';

const SYMBOL_SIZE = 48;

export type SymbolName = keyof typeof SYMBOL_SHAPES;

const symbolNames = new Set(Object.keys(SYMBOL_SHAPES));

export function isSymbolName(icon: string): icon is SymbolName {
  return symbolNames.has(icon);
}

export const SYMBOL_NAMES: readonly SymbolName[] = [...symbolNames].filter(isSymbolName);

export function drawSymbol(name: SymbolName): Drawing {
  return { width: SYMBOL_SIZE, height: SYMBOL_SIZE, shapes: SYMBOL_SHAPES[name] };
}
