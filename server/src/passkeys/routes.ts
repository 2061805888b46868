export function passkeyRoutes(): void {}
