/** The brand's drop. The paths are SVG path data in a box of this size. */
export const DROP_WIDTH = 36;
export const DROP_HEIGHT = 46;
export const DROP_VIEW_BOX = `0 0 ${DROP_WIDTH} ${DROP_HEIGHT}`;

export const DROP_PATH = 'M18 3C23 11 33 19.5 33 28.5a15 15 0 0 1-30 0C3 19.5 13 11 18 3Z';
export const HEART_PATH =
  'M18 35.5c-4.5-3-7-5.6-7-8.5a3.8 3.8 0 0 1 7-2 3.8 3.8 0 0 1 7 2c0 2.9-2.5 5.5-7 8.5Z';
