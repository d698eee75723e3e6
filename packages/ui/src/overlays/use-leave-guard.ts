/** Phones need nothing more: a modal takes the Back button, and there is no reload. */
export function useLeaveGuard(_isOn: boolean, _onBack: () => void): void {}
