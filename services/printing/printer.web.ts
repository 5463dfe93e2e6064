/** Laying a long report out for the screen as well would double the wait. */
const ONLY_IN_PRINT = '@media screen { body { display: none } }';

let frame: HTMLIFrameElement | undefined;

export function forgetPrinted(): void {
  frame?.remove();
  frame = undefined;
}

/** expo-print would print the app's own page. The frame stays, since a phone's dialog reads it after `print` has returned. */
export async function print(html: string): Promise<void> {
  forgetPrinted();
  const own = (frame = Object.assign(document.createElement('iframe'), {
    srcdoc: html.replace('<style>', `<style>${ONLY_IN_PRINT}`),
    tabIndex: -1,
    ariaHidden: 'true',
  }));
  own.sandbox.add('allow-modals', 'allow-same-origin');
  own.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => document.body.append(Object.assign(own, { onload: resolve })));
  own.contentWindow?.print();
}
