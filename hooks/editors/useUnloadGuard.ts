/** Only a browser has a way back that leaves the app. See the web twin. */
export function useUnloadGuard(_isGuarded: boolean): void {}
