import { fillPath, formatCirclePath, strokePath, type Shape } from '../drawing';
import { drawDangerMarks } from './dangerMarks';

const THIN = 2;
const REGULAR = 3;
const BOLD = 4.5;

function drawWave(y: number): Shape {
  return strokePath(`M4 ${y}q5 -6 10 0t10 0t10 0t10 0`, REGULAR, 'water');
}

function drawDots(y: number, xs: number[]): Shape {
  return fillPath(xs.map((x) => formatCirclePath(x, y, 1.8)).join(''));
}

/** Each symbol fills a view box of 48 by 48 units. The order is that of the symbol picker. */
export const SYMBOL_SHAPES = {
  danger_1: drawDangerMarks(1, 24, 24),
  danger_2: drawDangerMarks(2, 24, 24),
  danger_3: drawDangerMarks(3, 24, 24),
  start: [fillPath('M12 5L43 16L12 27Z', 'route'), strokePath('M11 4V44M6 44H16', REGULAR)],
  finish: [
    fillPath('M9 6h8v7H9ZM25 6h8v7h-8ZM17 13h8v7h-8ZM33 13h8v7h-8ZM9 20h8v7H9ZM25 20h8v7h-8Z'),
    strokePath('M9 6H41V27H9', THIN),
    strokePath('M8 4V44', REGULAR),
  ],
  stop: [
    fillPath('M15 2H33L46 15V33L33 46H15L2 33V15Z', 'danger'),
    strokePath(
      'M13 20.5C12 17.5 7 18 7.3 21.2S13.2 23.5 13.2 26.8S8 30.5 7 27.5M16 18.7H22.4M19.2 18.7V29.3M25.3 21.7a3 3 0 0 1 6 0V26.3a3 3 0 0 1 -6 0ZM35.3 29.3V18.7H38a3.1 3.1 0 0 1 0 6.2H35.3',
      THIN,
      'background'
    ),
  ],
  checkpoint: [
    strokePath(formatCirclePath(24, 24, 20), REGULAR, 'danger'),
    fillPath(formatCirclePath(24, 15, 5)),
    fillPath('M22 18h4l1 8h5q2 0 2 2v3H14v-3q0 -2 2 -2h5Z'),
    strokePath('M16 34H32', THIN),
  ],
  fuel: [
    fillPath('M9 42V9q0 -4 4 -4H26q4 0 4 4V42Z'),
    fillPath('M13 10H26V20H13Z', 'background'),
    strokePath('M6 43H33M30 25h2q3 0 3 3v6a3.5 3.5 0 0 0 7 0V16L36 9', REGULAR),
    fillPath('M42 15L37 13V20L42 23Z'),
  ],
  ford: [drawWave(19), drawWave(29), strokePath('M24 4V44', BOLD)],
  river: [drawWave(13), drawWave(24), drawWave(35)],
  bridge: [
    fillPath('M3 18H45V35H38C36 20 12 20 10 35H3Z'),
    strokePath('M4 11H44M6 11V18M15 11V18M24 11V18M33 11V18M42 11V18', THIN),
    drawWave(41),
  ],
  tunnel: [
    strokePath('M6 42V25a18 18 0 0 1 36 0V42M3 42H45', REGULAR),
    fillPath('M12 42V25a12 12 0 0 1 24 0V42Z'),
    strokePath('M24 39V35M24 30V28', THIN, 'background'),
  ],
  railway: [
    strokePath('M19 4L12 44M29 4L36 44', REGULAR),
    strokePath('M14 9H34M12 18H36M10 28H38M7 39H41', REGULAR),
  ],
  gate: [
    strokePath('M6 9V41M42 9V41', BOLD),
    strokePath('M6 15H42M6 34H42M6 15L42 34M42 15L6 34', REGULAR),
  ],
  cattle_grid: [
    strokePath('M11 14H37L44 35H4Z', REGULAR),
    strokePath('M16.2 14L12 35M21.4 14L20 35M26.6 14L28 35M31.8 14L36 35', THIN),
    strokePath('M24 4V9M24 40V45', BOLD),
  ],
  fence: [
    fillPath('M7 41V13l3.5 -6l3.5 6V41ZM20.5 41V13L24 7l3.5 6V41ZM34 41V13l3.5 -6l3.5 6V41Z'),
    strokePath('M3 19H45M3 33H45', REGULAR),
  ],
  power_line: [
    strokePath('M14 44L24 4L34 44M11 13H37M6 22H42', REGULAR),
    strokePath('M19.5 22L31 33L14 44M28.5 22L17 33L34 44M11 13v4M37 13v4M6 22v5M42 22v5', THIN),
  ],
  house: [strokePath('M4 24L24 7L44 24M10 20V42H38V20', REGULAR), fillPath('M20 42V28H28V42Z')],
  village: [
    strokePath('M16 24V15L25 6L34 15V22', REGULAR),
    fillPath('M2 43V29L12 19L22 29V43ZM25 43V28L35.5 18L46 28V43Z'),
    fillPath('M9.5 43V34h5V43ZM32.5 29h6v6h-6Z', 'background'),
    fillPath('M23 15h4v5h-4Z'),
  ],
  church: [
    strokePath('M16 3V15M12 7H20', REGULAR),
    fillPath('M8 44V23L16 13L24 23V28H37L43 35V44Z'),
    fillPath('M13 44V36a3 3 0 0 1 6 0V44ZM30 34h4v5h-4Z', 'background'),
  ],
  ruin: [
    fillPath('M7 42V7H14V12H20V9L25 19H29V27L35 24V31H41V42Z'),
    fillPath('M12 18h5v7h-5ZM19 42V34a4 4 0 0 1 8 0V42Z', 'background'),
    strokePath('M3 42H45', REGULAR),
  ],
  tree: [
    strokePath('M15 32a8.5 8.5 0 0 1 -2 -16.5a11 11 0 0 1 22 0A8.5 8.5 0 0 1 33 32Z', REGULAR),
    strokePath('M24 44V19M24 27L29 22M17 44H31', REGULAR),
  ],
  rocks: [
    strokePath('M4 39L7 22L17 10L28 14L33 25M4 39H22M17 10L18 22L13 29', REGULAR),
    fillPath('M22 40.5L25 29L35 24L43 29L46 40.5Z'),
  ],
  sand: [
    drawDots(13, [19, 29]),
    drawDots(21, [14, 24, 34]),
    drawDots(29, [9, 19, 29, 39]),
    drawDots(37, [4, 14, 24, 34, 44]),
  ],
  dunes: [
    strokePath('M3 38Q12 34 19 22Q30 36 45 38M17 17Q26 16 32 9Q38 19 45 22', REGULAR),
    fillPath('M19 22Q30 36 45 39.5H17Q24 32 19 22ZM32 9Q38 19 45 23.5H31Q35 17 32 9Z'),
  ],
  mud: [
    fillPath('M4 34C2 28 12 29 15 26S25 27 30 26S46 27 44 33S36 36 33 39S22 38 17 40S5 39 4 34Z'),
    fillPath(
      'M24 22C18 13 21 8 24 8S30 13 24 22ZM14 22C6 19 5 15 7 13.5S13 14 14 22ZM34 22C42 19 43 15 41 13.5S35 14 34 22Z'
    ),
  ],
  ruts: [strokePath('M3 18H9V26a5 5 0 0 0 10 0V18H29V26a5 5 0 0 0 10 0V18H45', BOLD)],
  bump: [strokePath('M4 32H9C17 32 16 15 24 15S31 32 39 32H44', BOLD)],
  dip: [strokePath('M4 16H9C17 16 16 33 24 33S31 16 39 16H44', BOLD)],
  ditch: [strokePath('M4 14H15L24 36L33 14H44', BOLD)],
  crest: [
    strokePath('M4 39L24 18L44 39', BOLD),
    strokePath('M24 5V10M13 9L16 13M35 9L32 13', REGULAR),
  ],
  uphill: [fillPath('M3 43H45V19Z'), strokePath('M7 28L36 10M26 8.5L36 10L33 19.5', REGULAR)],
  downhill: [fillPath('M3 43H45L3 19Z'), strokePath('M12 9L41 27M38 17.5L41 27L31 28.5', REGULAR)],
  narrow: [strokePath('M10 44V34L18 24V4M38 44V34L30 24V4', BOLD)],
} satisfies Record<string, Shape[]>;
