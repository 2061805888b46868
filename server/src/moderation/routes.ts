export function moderationRoutes(): void {}
