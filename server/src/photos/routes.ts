export function photoRoutes(): void {}
