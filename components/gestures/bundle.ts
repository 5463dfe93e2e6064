// One entry, so that the two share one download.
export { ChartTouch } from './ChartTouch';
export { Sheet } from './Sheet';
