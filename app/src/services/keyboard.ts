// Phones handle a hardware keyboard themselves.

export function completeKeyboardSupport(): void {}
