export interface Size {
  width: number;
  height: number;
}

/** x grows to the right and y downwards. */
export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point, Size {}
