import type { FlashListRef } from '@shopify/flash-list';

/** A phone's screen reader goes by where the rows are drawn. The browser's twin of this module has work to do. */
export function restoreFocusOrder<Item>(_list: FlashListRef<Item> | null): void {}
