export function nearbyRoutes(): void {}
