export function discoveryRoutes(): void {}
