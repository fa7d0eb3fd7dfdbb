export { drawDangerMarks } from './dangerMarks';
export { SYMBOL_NAMES, drawSymbol, isSymbolName, type SymbolName } from './symbols';
