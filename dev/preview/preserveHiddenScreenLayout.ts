/**
 * A phone keeps the layout of a covered screen, but the browser's stack hides it with `display: none`.
 * FlashList would then measure every row as 0 high, mount all of them and lose its scroll position.
 */
export function preserveHiddenScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent =
    '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(style);
}
