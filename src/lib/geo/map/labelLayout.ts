import type { Point, Size } from './camera';

export interface Rectangle extends Point, Size {}

/** `x` gives the anchor of the text, and `y` its vertical middle. */
export interface PlacedText extends Point {
  text: string;
  anchor: 'start' | 'middle' | 'end';
}

const TEXT_HEIGHT = 14;
const EDGE_MARGIN = 6;
const TEXT_SPACING = 5;
const ANCHOR_RATIOS = { start: 0, middle: 0.5, end: 1 };
const WIDE_CHARACTERS = /[A-Zmw]/g;
const NARROW_CHARACTERS = /[ .'’fijlrt-]/g;

/** Errs on the wide side for Inter SemiBold at 12 points. SVG text cannot be measured before it is drawn. */
function estimateTextWidth(text: string): number {
  const wideCount = text.match(WIDE_CHARACTERS)?.length ?? 0;
  const narrowCount = text.match(NARROW_CHARACTERS)?.length ?? 0;
  return 7.4 * text.length + 2.4 * wideCount - 3 * narrowCount;
}

export function createSquare({ x, y }: Point, radius: number): Rectangle {
  return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
}

function isOverlapping(first: Rectangle, second: Rectangle, spacing: number): boolean {
  return (
    first.x < second.x + second.width + spacing &&
    second.x < first.x + first.width + spacing &&
    first.y < second.y + second.height + spacing &&
    second.y < first.y + first.height + spacing
  );
}

/** Places texts greedily, in the order of the calls, so that none overlaps another or leaves the map. */
export class LabelLayout {
  private readonly textRectangles: Rectangle[];
  private readonly symbolRectangles: Rectangle[] = [];

  /** Nothing is labelled under `obstacles`. */
  constructor(
    private readonly size: Size,
    obstacles: Rectangle[],
  ) {
    this.textRectangles = [...obstacles];
  }

  /** Texts avoid a symbol, but a point under one still gets its label: it is often the user's own town. */
  addSymbol(rectangle: Rectangle): void {
    this.symbolRectangles.push(rectangle);
  }

  /** Labels a dot, unless an earlier text covers it. */
  placeDotLabel(text: string, point: Point, gaps: number[]): PlacedText | null {
    const dot = createSquare(point, 2);
    const placedText = this.isFree(dot) ? this.placeLabel(text, point, gaps) : null;
    if (placedText) {
      this.textRectangles.push(dot);
    }
    return placedText;
  }

  /** Tries each of `gaps` to the right of `point`, to its left, below and above. Returns null if none fits. */
  placeLabel(text: string, point: Point, gaps: number[]): PlacedText | null {
    const { x, y } = point;
    const width = estimateTextWidth(text);
    for (const gap of gaps) {
      const options: PlacedText[] = [
        { text, anchor: 'start', x: x + gap, y },
        { text, anchor: 'end', x: x - gap, y },
        { text, anchor: 'middle', x, y: y + gap + TEXT_HEIGHT / 2 },
        { text, anchor: 'middle', x, y: y - gap - TEXT_HEIGHT / 2 },
      ];
      const placedText = options.find((option) => this.tryReserveText(option, width));
      if (placedText) {
        return placedText;
      }
    }
    return null;
  }

  placeCenteredText(text: string, point: Point): PlacedText | null {
    const placedText: PlacedText = { ...point, text, anchor: 'middle' };
    return this.tryReserveText(placedText, estimateTextWidth(text)) ? placedText : null;
  }

  private tryReserveText({ x, y, anchor }: PlacedText, width: number): boolean {
    const rectangle = {
      x: x - width * ANCHOR_RATIOS[anchor],
      y: y - TEXT_HEIGHT / 2,
      width,
      height: TEXT_HEIGHT,
    };
    const isFree =
      this.isFree(rectangle) && !this.symbolRectangles.some((symbol) => isOverlapping(rectangle, symbol, 0));
    if (isFree) {
      this.textRectangles.push(rectangle);
    }
    return isFree;
  }

  private isFree(rectangle: Rectangle): boolean {
    return (
      rectangle.x >= EDGE_MARGIN &&
      rectangle.y >= EDGE_MARGIN &&
      rectangle.x + rectangle.width <= this.size.width - EDGE_MARGIN &&
      rectangle.y + rectangle.height <= this.size.height - EDGE_MARGIN &&
      !this.textRectangles.some((occupied) => isOverlapping(rectangle, occupied, TEXT_SPACING))
    );
  }
}
