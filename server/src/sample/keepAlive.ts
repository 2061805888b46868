export function keepSampleAlive(): void {}
